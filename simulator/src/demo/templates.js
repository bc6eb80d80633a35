import { pullTemplates } from "../../../server/src/services/templates/sync.js";

const APPROVED = [
  ["follow_up", "UTILITY", "Hello {{1}}, we have news about your request. Reply here to carry on."],
  [
    "weekend_offer",
    "MARKETING",
    "Hello {{1}}, this weekend you get {{2}} off. Reply STOP to opt out.",
  ],
];

/** Puts approved templates on the simulated account, from where the server pulls them in. */
export const seedTemplates = (app, business, line) => {
  for (const [name, category, text] of APPROVED) {
    const components = [{ type: "BODY", text }];
    line.templates.keep({ name, category, language: "en", status: "APPROVED", components });
  }
  return pullTemplates(app, business.id);
};
