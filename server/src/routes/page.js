import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const render = (value) => (value instanceof Markup ? value.text : escapeHtml(value ?? ""));

/** A template tag under which every value stays text. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));

const STYLE = new Markup(`
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 24rem; margin: 12vh auto; padding: 0 16px;
    background: light-dark(#f6f9fc, #020406); color: light-dark(#0b1420, #f8fafc) }
  input, button { box-sizing: border-box; width: 100%; min-height: 52px; margin: 6px 0 16px;
    padding: 0 16px; font: inherit; border-radius: 16px; border: 1px solid light-dark(#55657a, #8a9ab0) }
  button { border: 0; border-radius: 22px; background: #17cbe8; color: #020406; font-weight: 700 }
  a { color: light-dark(#06697f, #17cbe8) }
  [role="alert"] { color: light-dark(#be2334, #ff5d6e) }`);

/** The few pages that the server draws itself. */
export const sendPage = (reply, title, content) =>
  reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-store")
    .send(
      html`<!doctype html>
        <html lang="en">
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          <style>
            ${STYLE}
          </style>
          <main>
            <h1>${title}</h1>
            ${content}
          </main>
        </html>`.text,
    );
