import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { nameFor, withName } from "#core/campaigns";
import { campaignVariablesFor } from "#core/schemas/campaigns";
import { variablesFor } from "#core/schemas/templateVariables";

const template = {
  category: "marketing",
  header: "For {{1}}",
  body: "Hello {{1}}, our sale starts today.",
  buttons: [{ label: "Shop", url: "https://example.com/?for={{1}}" }],
};

test("values that pass at Confirm can be sent, whatever a recipient is called", () => {
  const unit = fc.constantFrom("a", "界", "😀", " ", "\n", "\t", "$&", "{{name}}", "7");
  const name = fc.string({ unit, maxLength: 100, size: "max" }).filter((text) => text.trim());
  const value = fc.nat(60).map((length) => `${"x".repeat(length)} {{name}}`);
  let accepted = 0;
  fc.assert(
    fc.property(value, name, fc.constantFrom("", "there"), (typed, called, fallback) => {
      const variables = { header: [typed], body: [typed], links: [typed] };
      if (!campaignVariablesFor(template).safeParse(variables).success) return;
      accepted++;
      const filled = withName(template, variables, nameFor({ name: called }, fallback));
      assert.equal(variablesFor(template).safeParse(filled).error, undefined);
    }),
    { seed: 7, numRuns: 300 },
  );
  assert.ok(accepted > 50 && accepted < 300, `${accepted} were accepted`);
});
