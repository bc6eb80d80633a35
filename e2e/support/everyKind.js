/** One customer message of each kind that a thread draws, as `[body, fields]`. */
export const EVERY_KIND = [
  ["Is it the one at https://harbor.example/bikes?id=7, or <b>this</b>?", {}],
  [
    "Quay 4",
    {
      kind: "location",
      details: {
        location: { latitude: 53.34, longitude: -6.25, name: "Quay 4", address: "Dublin 2" },
      },
    },
  ],
  [
    "Ken Mori",
    {
      kind: "contacts",
      details: {
        contacts: [{ name: "Ken Mori", phones: ["+353 1 555 0100"], emails: ["ken@example.com"] }],
      },
    },
  ],
  ["A kind of message that cannot be shown here", { kind: "unsupported" }],
  ["The blue one", { details: { quote: { body: "Which colour?" }, reaction: "👍", edited: true } }],
  ["Never mind", { details: { deleted: true } }],
  ["I am away until Monday", { kind: "autoReply", passive: true }],
];
