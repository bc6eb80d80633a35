import { setTimeout as delay } from "node:timers/promises";
import { SECOND } from "#core/time";

// SQLSTATE classes for lost connections, exhausted resources and shutdowns, then Node's own codes.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered a)/;
const DISK_FULL_CODES = ["53100", "ENOSPC", "EDQUOT", "EFBIG"];

export const isDiskFull = (error) => DISK_FULL_CODES.includes(error?.code);

/** Whether storage is away or full, as opposed to refusing this one statement. */
export const isOutage = (error) =>
  isDiskFull(error) ||
  OUTAGE_CODE.test(error?.code ?? "") ||
  OUTAGE_MESSAGE.test(error?.message ?? "");

export const isDuplicate = (error) => error?.code === "23505";

/** Repeats `save` until the database is back, for news that nobody will bring a second time. */
export const outlastOutage = async (save) => {
  for (;;) {
    try {
      return await save();
    } catch (error) {
      if (!isOutage(error)) throw error;
      await delay(SECOND);
    }
  }
};
