import { setTimeout as delay } from "node:timers/promises";

/** Polls until `check` returns something truthy without throwing, and gives that value. */
export const until = async (check, timeoutMs = 60_000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    let failure = new Error(`Never became true: ${check}`);
    try {
      const value = await check();
      if (value) return value;
    } catch (error) {
      failure = error;
    }
    if (Date.now() > deadline) throw failure;
    await delay(20);
  }
};
