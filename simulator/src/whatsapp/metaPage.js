import formBody from "@fastify/formbody";
import * as z from "zod";
import { html, sendPage } from "../../../server/src/routes/page.js";
import { joined, select } from "../pageParts.js";
import { lineAmong, lineSelect } from "./lineChoice.js";

const VERDICTS = {
  PENDING: { APPROVED: "Approve", REJECTED: "Reject" },
  APPROVED: { PAUSED: "Pause", DISABLED: "Disable" },
  PAUSED: { REINSTATED: "Reinstate" },
};

const FAILURES = {
  131026: "The number cannot be reached",
  131047: "The reply window has closed",
  131049: "Marketing to this person is limited",
  131050: "The person has stopped marketing",
  131042: "The payment method fails",
  130429: "Sending too fast",
  190: "The token is dead",
};

const reasonField = html`<label>Reason, if rejected <input name="reason" /></label>`;

const templateForm = (line, { id, name, language, status, components }) =>
  html`<form method="post" action="/meta/review" aria-label="${name}">
    <h3 style="overflow-wrap: anywhere">${name} (${language}), ${line.name}: ${status}</h3>
    <p>${components.find(({ type }) => type === "BODY")?.text}</p>
    <input type="hidden" name="line" value="${line.phoneNumberId}" />
    <input type="hidden" name="id" value="${id}" />
    ${status === "PENDING" ? reasonField : ""}
    ${joined(
      Object.entries(VERDICTS[status] ?? {}).map(
        ([event, words]) => html`<button name="event" value="${event}">${words}</button>`,
      ),
    )}
  </form>`;

const page = (lines) => {
  const templates = lines
    .flatMap((line) => line.templates.all.map((template) => [line, template]))
    .sort(([, a], [, b]) => (b.status === "PENDING") - (a.status === "PENDING"));
  const waiting = lines.flatMap(({ name, refusals, failures }) =>
    [...refusals, ...failures].map(
      (code) => html`<p>A send of ${name} will fail: ${FAILURES[code]}.</p>`,
    ),
  );
  return html`<p><a href="/">Play a customer</a></p>
    <h2>Fail the next send</h2>
    <form method="post" action="/meta/fail">
      ${lineSelect("Of", lines)} ${select("Because", "code", Object.entries(FAILURES))}
      <button name="how" value="refusals">Refuse it at once</button>
      <button name="how" value="failures">Accept it, then report it failed</button>
    </form>
    <div role="status">${joined(waiting)}</div>
    <h2>Templates</h2>
    ${
      templates.length > 0
        ? joined(templates.map((pair) => templateForm(...pair)))
        : html`<p>Submit a template in the app, then reload this page.</p>`
    }`;
};

const failure = z.object({
  line: z.string(),
  code: z.enum(Object.keys(FAILURES)).transform(Number),
  how: z.enum(["refusals", "failures"]),
});

const verdict = z.object({
  line: z.string(),
  id: z.string(),
  event: z.enum(Object.values(VERDICTS).flatMap(Object.keys)),
  reason: z.string().optional(),
});

export const metaPage = (lines) => async (http) => {
  await http.register(formBody);

  http.get("/meta", (_, reply) => sendPage(reply, "Play Meta", page(lines)));

  http.post("/meta/fail", ({ body }, reply) => {
    const { line, code, how } = failure.parse(body);
    lineAmong(lines, line)[how].push(code);
    return reply.redirect("/meta", 303);
  });

  http.post("/meta/review", async ({ body }, reply) => {
    const { line, id, event, reason } = verdict.parse(body);
    const why =
      event === "REJECTED" ? { reason: "INVALID_FORMAT", rejection_info: { reason } } : {};
    await lineAmong(lines, line).templates.review(id, event, why);
    return reply.redirect("/meta", 303);
  });
};
