import * as z from "zod";
import { idParams } from "#core/schemas/common";
import { notificationChanges } from "#core/schemas/notifications";
import { changeMembership, membershipsOf } from "../../services/memberships.js";
import { wholeList } from "../lists.js";

// Strict, so that a setting in the wrong place is refused instead of seeming saved.
const membershipBody = z
  .strictObject({
    notifyEnabled: z.boolean(),
    away: z.boolean(),
    notifications: notificationChanges,
  })
  .partial();

export default (http, app) => {
  http.get("/memberships", { schema: { summary: "My businesses" } }, async ({ user }) =>
    wholeList(await membershipsOf(app, user.userId)),
  );

  http.patch(
    "/memberships/:id",
    {
      schema: {
        summary: "Change my settings for a business",
        params: idParams("id"),
        body: membershipBody,
      },
    },
    ({ user, params, body }) => changeMembership(app, user.userId, params.id, body),
  );
};
