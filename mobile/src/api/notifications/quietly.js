import { Refusal } from "#core/refusal";
import { reportCrash } from "../../device/crashReports";
import { Unreachable } from "../errors";

/** For work that nobody is watching. A call that failed is made again at the next connection. */
export const quietly =
  (task) =>
  (...args) =>
    task(...args).catch((error) => {
      if (!(error instanceof Unreachable || error instanceof Refusal)) reportCrash(error);
    });
