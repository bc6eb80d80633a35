import { audienceOf } from "../../services/notifications/audience.js";
import { presenceOf } from "../presence.js";

/** Someone who is looking at a chat is not notified of it. */
export const attach = (app) => {
  audienceOf(app).viewersIn = presenceOf(app).viewersIn;
};
