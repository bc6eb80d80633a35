import { DAY, HOUR } from "./time.js";

export const WINDOW_WARNING_MS = HOUR;

export const WINDOW_MS = DAY;

/** Null on channels that have no window. */
export const replyWindow = ({ channel, lastInboundAt }, now) => {
  if (channel !== "whatsapp") return null;
  const closesAt = lastInboundAt ? Date.parse(lastInboundAt) + WINDOW_MS : null;
  const msLeft = closesAt === null ? 0 : Math.max(0, closesAt - now);
  const open = msLeft > 0;
  return { open, closesAt, msLeft, closingSoon: open && msLeft <= WINDOW_WARNING_MS };
};

export const allowsFreeText = (conversation, now) => replyWindow(conversation, now)?.open ?? true;
