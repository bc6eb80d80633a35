import formBody from "@fastify/formbody";
import { badInput } from "#core/refusal";
import { idParams } from "#core/schemas/common";
import { storableDeep } from "#core/text";
import { MINUTE } from "#core/time";
import { enquiry } from "../../channels/web/schemas.js";
import { receiveEnquiry } from "../../services/visitors/enquiries.js";
import { allowedOrigins, requireAllowedOrigin } from "../../services/widgetSites.js";
import { toRefusal } from "../errors.js";
import { html, sendPage } from "../page.js";

const OPTIONS = {
  schema: { hide: true, params: idParams("businessId") },
  config: { rateLimit: { max: 10, timeWindow: MINUTE } },
};

const readEnquiry = (body) => {
  const { data, error } = enquiry.safeParse(storableDeep(body ?? {}));
  if (!error) return data;
  throw badInput(error.issues.map(({ path, message }) => `${path}: ${message}`).join(" "));
};

/** Only to an allowed site, so that this address cannot lend its name to anyone else's link. */
const allowedRedirect = async (app, businessId, origin, redirect) => {
  const target = typeof redirect === "string" && redirect && URL.parse(redirect, origin);
  if (!target || !["http:", "https:"].includes(target.protocol)) return null;
  return (await allowedOrigins(app, businessId)).includes(target.origin) ? target.href : null;
};

export default async (http, app) => {
  await http.register(formBody);
  http.addContentTypeParser("multipart/form-data", async () => {
    throw badInput("This form cannot carry files. Its author has to remove its enctype.");
  });
  http.setErrorHandler((error, request, reply) => {
    const { status, message } = toRefusal(error);
    if (status >= 500) request.log.error({ err: error }, "an enquiry failed");
    const advice = html`<p role="alert">${message}</p>
      <p>Use your browser's Back button to return to the form.</p>`;
    return sendPage(reply.code(status), "Your enquiry was not sent", advice);
  });

  http.post("/enquiries/:businessId", OPTIONS, async ({ params, headers, body }, reply) => {
    const [{ businessId }, { origin }] = [params, headers];
    await requireAllowedOrigin(app, businessId, origin);
    const fields = readEnquiry(body);
    await receiveEnquiry(app, { businessId }, fields);
    const redirect = await allowedRedirect(app, businessId, origin, body.redirect);
    if (redirect) return reply.redirect(redirect, 303);
    const thanks = html`<p>We have your enquiry, and will answer at ${fields.email}.</p>
      <p><a href="${origin}">Back to the website</a></p>`;
    return sendPage(reply, "Thank you", thanks);
  });
};
