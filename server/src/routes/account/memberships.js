import * as z from "zod";
import { idParams } from "#core/schemas/common";
import { notificationChanges } from "#core/schemas/notifications";
import { changeMembership, membershipsOf } from "../../services/memberships.js";
import { wholeList } from "../lists.js";

const membershipBody = z
  .object({ notifyEnabled: z.boolean(), away: z.boolean(), notifications: notificationChanges })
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
