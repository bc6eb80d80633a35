import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { inertType, presentationOf, splitForChannel } from "../src/files.js";

const MIMES = ["image/jpeg", "audio/ogg", "application/pdf", "video/mp4"];

const sends = fc.record({
  direction: fc.constantFrom("out", "note"),
  body: fc.constantFrom("", "Hello", "x".repeat(1024), "x".repeat(1025)),
  buttons: fc.constantFrom([], [{ label: "Pay", url: "https://shop.test" }]),
  attachments: fc.array(fc.record({ localId: fc.uuid(), mime: fc.constantFrom(...MIMES) })),
});

it("splits a send only as WhatsApp needs, and loses or repeats nothing", () => {
  const property = fc.property(
    sends,
    fc.constantFrom("whatsapp", "web", "email"),
    (send, channel) => {
      const parts = splitForChannel(send, channel);
      assert.equal(parts.map(({ body }) => body).join(""), send.body);
      for (const field of ["buttons", "attachments"])
        assert.deepEqual(
          parts.flatMap((part) => part[field]),
          send[field],
        );
      if (channel !== "whatsapp" || send.direction === "note") return assert.equal(parts.length, 1);
      for (const {
        body,
        attachments: [file, second],
      } of parts) {
        assert.equal(second, undefined);
        if (file) assert.ok(body.length <= (file.mime === "audio/ogg" ? 0 : 1024));
      }
    },
  );
  fc.assert(property, { seed: 5 });
});

it("treats whatever a browser could run as plain bytes", () => {
  for (const mime of [
    "text/html",
    "image/svg+xml",
    "application/pdf",
    "image/png,text/html",
    undefined,
  ])
    assert.deepEqual(
      [inertType(mime), presentationOf({ mime })],
      ["application/octet-stream", "file"],
    );
  assert.deepEqual(
    [inertType("audio/ogg"), presentationOf({ mime: "audio/ogg" })],
    ["audio/ogg", "audio"],
  );
});
