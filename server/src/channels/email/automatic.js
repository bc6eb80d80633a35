import { returnedMailId } from "./ids.js";

const valueOf = (headers, name) => {
  const [value = ""] = [headers.get(name)].flat();
  return (value.text ?? String(value)).toLowerCase();
};

const isBounce = (headers, from) =>
  headers.get("content-type")?.params?.["report-type"]?.toLowerCase() === "delivery-status" ||
  headers.has("x-failed-recipients") ||
  /^(mailer-daemon|postmaster)(@|$)/.test(from ?? "");

const isAutoReply = (headers) =>
  valueOf(headers, "auto-submitted").startsWith("auto-replied") ||
  headers.has("x-autoreply") ||
  headers.has("x-autorespond") ||
  valueOf(headers, "precedence") === "auto_reply" ||
  valueOf(headers, "x-apple-action") === "vacation" ||
  (headers.has("x-auto-response-suppress") && !valueOf(headers, "return-path").includes("@"));

/** "bounce", "autoReply" or null. Bounces come first, as many also call themselves auto-replied. */
export const automaticKind = (headers, from) => {
  if (isBounce(headers, from)) return "bounce";
  return isAutoReply(headers) ? "autoReply" : null;
};

/** Which of our replies a bounce is about, and whether it is lost rather than just delayed. */
export const readBounce = (subject, report) => {
  const action = report.match(/^Action: {0,9}(\w+)/im)?.[1].toLowerCase();
  return {
    mailId: returnedMailId(report),
    failed: action ? action === "failed" : !/delay|warning/i.test(subject),
  };
};
