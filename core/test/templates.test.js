import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { templateForm } from "#core/schemas/templates";
import { variablesFor } from "#core/schemas/templateVariables";
import { renderTemplate, slotsOf } from "#core/templates";
import { definitionOf, templateSend } from "../../server/src/channels/whatsapp/templates.js";
import { TemplateShelf } from "../../simulator/src/whatsapp/templateShelf.js";

const VALID = { name: "order_1", category: "utility", language: "en", body: "Hi {{1}}, welcome." };
const link = (url) => ({ buttons: [{ label: "Open", url }] });

describe("a template's rules", () => {
  for (const [fields, path, words] of [
    [{ name: "Order 1" }, "name", /lowercase/],
    [{ language: "English" }, "language", /language code/],
    [{ category: "news" }, "category", /Choose one of/],
    [{ body: "a {{1}} b {{3}} c" }, "body", /no gaps/],
    [{ body: "a {{0}} b" }, "body", /Write variables as/],
    [{ body: "a {{name}} b" }, "body", /Write variables as/],
    [{ body: "{{1}}, hello" }, "body", /starts or ends/],
    [{ body: "Hello {{1}} " }, "body", /starts or ends/],
    [{ body: "a {{1}} {{2}} b" }, "body", /between two/],
    [{ body: "x".repeat(1025) }, "body", /1024/],
    [{ header: "{{1}} and {{2}}" }, "header", /one variable/],
    [{ footer: "Bye {{1}}" }, "footer", /not allowed/],
    [link("https://a.example/{{1}}/b"), "buttons.0.url", /very end/],
    [link("https://a.example{{1}}"), "buttons.0.url", /Put a \//],
    [link("javascript:alert(1)"), "buttons.0.url", /http/],
    [{ buttons: Array(3).fill(link("https://a.example").buttons[0]) }, "buttons", /at most 2/],
    [{ examples: { body: [""] } }, "examples.body.0", /Fill this in/],
    [{ category: "authentication", options: { expiryMinutes: 91 } }, "options.expiryMinutes", /90/],
  ]) {
    it(`refuses ${JSON.stringify(fields).slice(0, 70)}`, () => {
      const [issue] = templateForm.safeParse({ ...VALID, ...fields }).error.issues;
      assert.equal(issue.path.join("."), path);
      assert.match(issue.message, words);
    });
  }

  it("accepts only what the simulator accepts, and previews what the customer gets", () => {
    const piece = fc.constantFrom("Hi", " ", ", ", "{{1}}", "{{2}}", "{{3}}", "{", "}}", "\n", "é");
    const text = (maxLength) => fc.array(piece, { maxLength }).map((pieces) => pieces.join(""));
    const value = fc.constantFrom("Sam", "$&", "{{2}}", "a b/é");
    let accepted = 0;
    const agrees = fc.property(text(2), text(7), text(1), value, (header, body, end, given) => {
      const fields = { ...VALID, header, body, ...link(`https://a.example/${end}`) };
      const { data: template } = templateForm.safeParse(fields);
      if (!template) return;
      accepted++;
      const shelf = new TemplateShelf();
      shelf.withId(shelf.create({ ...VALID, ...definitionOf(template) }).id).status = "APPROVED";
      const variables = { header: [], body: [], links: [] };
      for (const { part, name } of slotsOf(template)) variables[part].push(given + name);
      const preview = renderTemplate(template, variables);
      assert.deepEqual(shelf.render(templateSend(template, variables)), {
        text: [preview.header, preview.body].filter(Boolean).join("\n"),
        links: [preview.buttons[0].url],
      });
    });
    fc.assert(agrees, { seed: 5, numRuns: 3000 });
    assert.ok(accepted > 100);
  });
});

describe("a template's values", () => {
  const problemWith = (given) => variablesFor(VALID).safeParse(given).error?.issues[0].message;

  it("may be a list, numbered, or by part", () => {
    for (const given of [["Sam"], { 1: "Sam" }, { body: ["Sam"] }]) {
      assert.deepEqual(variablesFor(VALID).parse(given), { header: [], body: ["Sam"], links: [] });
    }
  });

  it("are refused when missing, surplus, on two lines or too long", () => {
    assert.match(problemWith(undefined), /Fill this in/);
    assert.match(problemWith(["a", "b"]), /more values/);
    assert.match(problemWith(["a\nb"]), /line breaks/);
    assert.match(problemWith(["x".repeat(1020)]), /over 1024/);
  });
});
