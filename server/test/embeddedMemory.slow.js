import assert from "node:assert/strict";
import { it } from "node:test";
import { openDatabase } from "../src/db/database.js";
import { createLog } from "../src/platform/log.js";

const MEGABYTE = 1024 * 1024;

it("the embedded database keeps none of the rows that it has answered with", async (t) => {
  const { pool, close } = await openDatabase({}, { log: createLog("silent"), inMemory: true });
  t.after(close);
  const memoryAfterReading = async (megabytes) => {
    for (let read = 0; read < megabytes; read++)
      await pool.query("select repeat('x', 1024) from generate_series(1, 1024)");
    return process.memoryUsage.rss() / MEGABYTE;
  };
  const before = await memoryAfterReading(100);
  const growth = (await memoryAfterReading(800)) - before;
  assert.ok(growth < 300, `Reading 800 MB took ${Math.round(growth)} MB more.`);
});
