import { startSimulator } from "../../../simulator/src/whatsapp/index.js";
import { originOf } from "../../src/platform/config.js";

/**
 * Meta, as tests see it. `connect(app, business)` gives the business a number, and returns the
 * simulator's Line for it: `write(customer, text)`, `sentTo(customer)`, `statuses`, `refusals`.
 */
export const startPlatform = async ({ clock } = {}) => {
  const simulator = await startSimulator({ clock });
  return {
    ...simulator,
    // Not PUBLIC_URL, which a test may set to an address that is not its own.
    connect: (app, business) =>
      simulator.connect(app, business, () => originOf(app.config.host, app.config.port)),
  };
};
