// The app's own cache code, run in Node with no screen.
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { removeFolder, scratchFolder } from "../../server/test/support/programs.js";

const require = createRequire(import.meta.url);

const ENTRY = `
  export { InfiniteQueryObserver, QueryClient, QueryObserver } from "@tanstack/react-query";
  export { catchUp } from "./connection";
  export * from "./inbox/actions";
  export * from "./inbox/queries";
  export * from "./inbox/sync";
  export * from "./keys";
  export { createEmitter, LIVE } from "./live";
`;

const withoutThePhone = {
  name: "without the phone",
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^react-native$|\/device\// }, ({ path }) => ({
      path,
      namespace: "phone",
    }));
    onResolve({ filter: /^#core\// }, ({ path }) => ({ path: require.resolve(path) }));
    onLoad({ filter: /./, namespace: "phone" }, () => ({ contents: "module.exports = {};" }));
  },
};

export const loadAppCache = async () => {
  const folder = scratchFolder();
  const outfile = path.join(folder, "cache.cjs");
  const resolveDir = fileURLToPath(new URL("../../mobile/src/api", import.meta.url));
  await build({
    stdin: { contents: ENTRY, resolveDir },
    bundle: true,
    platform: "node",
    plugins: [withoutThePhone],
    outfile,
  });
  const code = require(outfile);
  removeFolder(folder);
  return code;
};
