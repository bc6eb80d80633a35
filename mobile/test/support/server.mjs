// The real server in a process of its own, which Jest steers over IPC.
import { newCustomer, startWorld } from "../../../server/test/support/world.js";

const world = await startWorld();
const teams = new Map();

const CALLS = {
  addTeam: async (fields) => {
    const team = await world.addTeam(fields);
    teams.set(team.business.id, team);
    return { business: team.business, ana: team.ana, ben: team.ben };
  },
  join: world.join,
  newCustomer,
  receive: world.receive,
  advanceClock: world.clock.advance,
  /** An API call by a team's "ana" or "ben", under their business. */
  api: (business, who, method, ...args) => teams.get(business.id)[who].api[method](...args),
  /** Runs `name(world, teams, ...args)` from a module of the test's own. */
  run: async (file, name, ...args) => (await import(file))[name](world, teams, ...args),
};

process.on("message", async ({ id, name, args }) => {
  try {
    process.send({ id, result: await CALLS[name](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on("disconnect", () => world.close().finally(() => process.exit()));
process.send({ url: world.url });
