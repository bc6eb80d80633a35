import assert from "node:assert/strict";
import { it } from "node:test";
import { toCrashReport } from "../src/crashReport.js";

const SECRET = "my card is 4111";

it("keeps an error's type, release and real frames on each platform, and none of its words", () => {
  const real = [
    `app:///index-${"4d".repeat(16)}.js`,
    "app:///main.jsbundle",
    "app:///index.android.bundle",
  ].map((filename) => ({ filename, function: "render", lineno: 1, colno: 2 }));
  const misread = { filename: "https://shop.example/cart.js", function: SECRET, lineno: 1 };
  const mechanism = { type: "onerror", handled: false, data: { handler: SECRET } };
  const report = toCrashReport({
    release: "team-inbox@1.0.0",
    ...{ message: SECRET, breadcrumbs: [SECRET], extra: { SECRET }, request: { url: SECRET } },
    exception: {
      values: [
        { type: "TypeError", value: SECRET, mechanism, stacktrace: { frames: [...real, misread] } },
        { type: SECRET },
      ],
    },
  });
  assert.ok(!JSON.stringify(report).includes(SECRET));
  assert.equal(report.release, "team-inbox@1.0.0");
  assert.equal(report.exception.values[0].type, "TypeError");
  assert.deepEqual(report.exception.values[0].stacktrace.frames, real);
});

it("says what kind of fault it was, in the engine's stock phrase alone", () => {
  const phraseOf = (value) =>
    toCrashReport({ exception: { values: [{ type: "Error", value }] } }).exception.values[0].value;
  assert.equal(phraseOf(`Cannot read property '${SECRET}' of undefined`), "Cannot read property");
  assert.equal(phraseOf(`"${SECRET}" is not valid JSON`), "is not valid JSON");
  assert.equal(phraseOf(`Minified React error #31; args[]=${SECRET}`), "Minified React error #31");
  assert.equal(phraseOf(SECRET), undefined);
});

it("sends nothing for an event that is not an error", () => {
  assert.equal(toCrashReport({ message: SECRET }), null);
});
