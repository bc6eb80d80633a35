import { forbidden } from "#core/refusal";
import { findConnection, saveConnection } from "./connections.js";

export const allowedOrigins = async (app, businessId) =>
  (await findConnection(app, businessId, "web"))?.settings.allowedOrigins ?? [];

export const setAllowedOrigins = async (app, businessId, origins) => {
  const { settings } = (await findConnection(app, businessId, "web")) ?? {};
  await saveConnection(app, {
    businessId,
    channel: "web",
    settings: { ...settings, allowedOrigins: [...new Set(origins)] },
  });
};

export const requireAllowedOrigin = async (app, businessId, origin) => {
  if ((await allowedOrigins(app, businessId)).includes(origin)) return;
  throw forbidden(
    "This site may not write to the business. Allow it with `team-inbox widget --allow`.",
  );
};
