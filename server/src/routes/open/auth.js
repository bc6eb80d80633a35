import { refreshBody, resetBody, signInBody } from "#core/schemas/auth";
import { requestReset } from "../../services/passwordResets.js";
import { refresh, signIn, signOut } from "../../services/sessions.js";

export default (http, app) => {
  http.post("/auth/sign-in", { schema: { summary: "Sign in", body: signInBody } }, ({ body, ip }) =>
    signIn(app, body, ip),
  );

  http.post(
    "/auth/refresh",
    { schema: { summary: "Swap a refresh token for new tokens", body: refreshBody } },
    ({ body }) => refresh(app, body.refreshToken),
  );

  http.post(
    "/auth/sign-out",
    { schema: { summary: "End a sign-in, its sockets and its notifications", body: refreshBody } },
    async ({ body }) => {
      await signOut(app, body.refreshToken);
      return {};
    },
  );

  http.post(
    "/auth/reset",
    {
      schema: {
        summary: "Email a link to reset the password, if there is an account",
        body: resetBody,
      },
    },
    async ({ body, ip }) => {
      await requestReset(app, body.email, ip);
      return {};
    },
  );
};
