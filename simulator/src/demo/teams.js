import { addQuickReply } from "../../../server/src/services/quickReplies.js";
import { addBusiness, addMember } from "../../../server/src/services/team.js";

const password = "demo-password";
const ana = { email: "ana@example.com", name: "Ana Martins", password };
const ben = { email: "ben@example.com", name: "Ben Okafor", password };
const lia = { email: "lia@example.com", name: "Lia Soares", password };

export const ACCOUNTS = [
  {
    email: ana.email,
    password,
    about: "admin of Harbor Bikes and Oak & Ember, agent at Luna Dental",
  },
  { email: ben.email, password, about: "agent at Harbor Bikes" },
];

const QUICK_REPLIES = {
  hours: "We are open 9 to 6, Monday to Saturday.",
  holiday: "We are closed on public holidays.",
  thanks: "Thanks for getting in touch. Write again any time.",
};

const seedTeam = async (app, fields, roles) => {
  const business = await addBusiness(app, { pricePerTemplateMsg: 5, ...fields });
  const team = { business };
  for (const [key, [person, role]] of Object.entries(roles)) {
    team[key] = await addMember(app, { ...person, businessId: business.id, role });
  }
  for (const [shortcut, body] of Object.entries(QUICK_REPLIES)) {
    await addQuickReply(app, business.id, { shortcut, body });
  }
  return team;
};

export const seedTeams = async (app) => ({
  harbor: await seedTeam(
    app,
    { name: "Harbor Bikes", timezone: "Europe/London", currency: "GBP" },
    { ana: [ana, "admin"], ben: [ben, "agent"] },
  ),
  luna: await seedTeam(
    app,
    { name: "Luna Dental", timezone: "Europe/Lisbon", currency: "EUR" },
    { lia: [lia, "admin"], ana: [ana, "agent"] },
  ),
  oak: await seedTeam(
    app,
    { name: "Oak & Ember", timezone: "Europe/London", currency: "GBP" },
    { ana: [ana, "admin"], lia: [lia, "agent"] },
  ),
});
