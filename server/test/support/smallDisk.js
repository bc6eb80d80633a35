import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { findProgram, removeFolder, scratchFolder } from "./programs.js";

const prlimit = findProgram("prlimit");

const onTmpfs = (folder) => {
  const ballast = path.join(folder, "ballast");
  return {
    kind: "a tmpfs",
    leave: (_, bytes) => {
      const { bavail, bsize } = fs.statfsSync(folder);
      try {
        fs.writeFileSync(ballast, Buffer.alloc(bavail * bsize - bytes));
      } catch (error) {
        // The server took some of the room meanwhile.
        if (error.code !== "ENOSPC") throw error;
      }
    },
    makeRoom: () => fs.rmSync(ballast),
  };
};

// A server that has ended has taken its limit with it.
const underSizeLimit = {
  kind: "a file-size limit",
  leave: ({ pid }, bytes) => execFileSync(prlimit, ["--pid", pid, `--fsize=${bytes}:`]),
  makeRoom: (server) =>
    server && execFileSync(prlimit, ["--pid", server.pid, "--fsize=unlimited:"]),
};

/**
 * A `dataDir` that a test can fill: `leave(server, bytes)`, then `makeRoom(server)`. It is on a
 * tmpfs where mounting is permitted. Elsewhere a limit on the size of the server's files stands in.
 */
export const openSmallDisk = () => {
  const folder = scratchFolder();
  const isMounted =
    spawnSync("mount", ["-t", "tmpfs", "-osize=160m", "tmpfs", folder]).status === 0;
  return {
    ...(isMounted ? onTmpfs(folder) : prlimit && underSizeLimit),
    isMounted,
    dataDir: path.join(folder, "data"),
    close: () => {
      if (isMounted) execFileSync("umount", [folder]);
      removeFolder(folder);
    },
  };
};
