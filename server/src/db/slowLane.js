import pLimit from "p-limit";
import { perApp } from "../platform/modules.js";

const lanes = perApp(({ embedded }) => pLimit(embedded ? 1 : 2));

/** Runs a read that may be slow. Few run at once, so that messages always find a connection. */
export const inSlowLane = (app, read) => lanes(app)(read);
