import formBody from "@fastify/formbody";
import * as z from "zod";
import { newPassword } from "#core/schemas/auth";
import { readPasswordLink, setPasswordByLink } from "../../services/passwords.js";
import { toRefusal } from "../errors.js";
import { html, sendPage } from "../page.js";

const TITLE = "Set your password";

const form = ({ email }, problem) =>
  html`<form method="post">
    <label>Email <input autocomplete="username" value="${email}" readonly /></label>
    <label>
      New password, at least 8 characters
      <input name="password" type="password" autocomplete="new-password" minlength="8" required />
    </label>
    <p role="alert">${problem}</p>
    <button>Set password</button>
  </form>`;

export default async (http, app) => {
  await http.register(formBody);
  http.setErrorHandler((error, request, reply) => {
    const { status, message } = toRefusal(error);
    return sendPage(reply.code(status), TITLE, html`<p role="alert">${message}</p>`);
  });
  const options = {
    schema: { hide: true, querystring: z.object({ token: z.string().max(200) }) },
    config: { rateLimit: { max: 120, timeWindow: "1 minute" } },
  };

  http.get("/set-password", options, async ({ query }, reply) =>
    sendPage(reply, TITLE, form(await readPasswordLink(app, query.token))),
  );

  http.post("/set-password", options, async ({ query, body }, reply) => {
    const link = await readPasswordLink(app, query.token);
    const { data: password, error } = newPassword.safeParse(body?.password ?? "");
    if (error) return sendPage(reply.code(400), TITLE, form(link, error.issues[0].message));
    await setPasswordByLink(app, query.token, password);
    return sendPage(reply, "Password set", html`<p><a href="/">Sign in to Team Inbox</a></p>`);
  });
};
