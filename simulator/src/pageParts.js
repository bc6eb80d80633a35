import { html } from "../../server/src/routes/page.js";

export const joined = (pieces) => pieces.reduce((all, piece) => html`${all}${piece}`, html``);

/** `options` are `[value, words]`. */
export const select = (label, name, options, chosen) =>
  html`<label>
    ${label}
    <select name="${name}" style="width: 100%; min-height: 52px; margin: 6px 0 16px; font: inherit">
      ${joined(
        options.map(
          ([value, words]) =>
            html`<option value="${value}" ${value === chosen ? "selected" : ""}>${words}</option>`,
        ),
      )}
    </select>
  </label>`;
