// SQLSTATE classes for lost connections, exhausted resources and shutdowns, then Node's own codes.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered a)/;

/** Whether the database is away or full, as opposed to refusing this one statement. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error?.code ?? "") || OUTAGE_MESSAGE.test(error?.message ?? "");

export const isDuplicate = (error) => error?.code === "23505";
