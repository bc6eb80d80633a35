import { once } from "node:events";
import { createServer } from "node:http";
import { embedSnippet, enquiryAddress } from "../../server/src/channels/web/embed.js";
import { html } from "../../server/src/routes/page.js";
import { requireBusiness } from "../../server/src/services/team.js";
import { allowedOrigins, setAllowedOrigins } from "../../server/src/services/widgetSites.js";

const HOST = "127.0.0.1";

const PAGES = new Map([
  ["/", { title: "Home", text: "A demo shop. Open the chat in the corner and write to the team." }],
  ["/products", { title: "Products", text: "Ask us what is in stock, and in which sizes." }],
  ["/delivery", { title: "Delivery", text: "Orders placed before noon leave on the same day." }],
  ["/returns", { title: "Returns", text: "Send anything back within 30 days." }],
  ["/contact", { title: "Contact", text: "We answer enquiries by email.", hasForm: true }],
]);

const NOT_FOUND = { title: "Page not found", text: "Choose a page from the menu." };

const STYLE = `<style>
  :root { color-scheme: light dark; font: 18px/1.5 Georgia, serif }
  body { max-width: 44rem; margin: 0 auto; padding: 24px;
    background: light-dark(#fbf8f2, #171512); color: light-dark(#241f18, #f3eee4) }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; border-bottom: 1px solid }
  a { padding: 12px 0; color: inherit }
  form, label { display: grid; gap: 4px } form { gap: 16px; padding-bottom: 80px }
  input, textarea, button { min-height: 44px; font: inherit }
  h1 { margin: 48px 0 8px; font-size: 2.4rem }
</style>`;

const MENU = [...PAGES].map(([path, { title }]) => html`<a href="${path}">${title}</a>`.text);

const enquiryForm = (action) =>
  html`<form method="post" action="${action}">
    <label>Name <input name="name" autocomplete="name" maxlength="100" /></label>
    <label>Email <input name="email" type="email" autocomplete="email" required /></label>
    <label>Subject <input name="subject" maxlength="200" /></label>
    <label
      >Your enquiry <textarea name="message" rows="4" maxlength="4096" required></textarea>
    </label>
    <button>Send enquiry</button>
  </form>`;

const draw = (shopName, { title, text, hasForm }, publicUrl, businessId) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
${html`<title>${title} · ${shopName}</title>`.text}${STYLE}
<header>${html`<strong>${shopName}</strong>`.text}<nav>${MENU.join("")}</nav></header>
<main>${
  html`<h1>${title}</h1>
    <p>${text}</p>
    ${hasForm ? enquiryForm(enquiryAddress(publicUrl, businessId)) : ""}`.text
}</main>
${embedSnippet(publicUrl, businessId)}
</html>`;

/** A small website, on an origin of its own, that carries the business's chat widget. */
export const startShop = async (app, businessId) => {
  const { name } = await requireBusiness(app.db, businessId);
  const server = createServer((request, response) => {
    const page = PAGES.get(request.url.split("?")[0]);
    response.writeHead(page ? 200 : 404, { "content-type": "text/html; charset=utf-8" });
    response.end(draw(name, page ?? NOT_FOUND, app.config.publicUrl, businessId));
  });
  const allowed = await allowedOrigins(app, businessId);
  const listen = (port) => once(server.listen(port, HOST), "listening");
  // The last run's port, if it is free: a browser keeps its visitor for each origin.
  const previous = allowed.find((origin) => new URL(origin).hostname === HOST);
  await listen(previous ? Number(new URL(previous).port) : 0).catch(() => listen(0));

  const url = `http://${HOST}:${server.address().port}`;
  await setAllowedOrigins(app, businessId, [...allowed, url]);
  return {
    url,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
};
