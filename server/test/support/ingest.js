import { storeArrivals } from "../../src/services/chats/ingest.js";
import { sharingCommits } from "../../src/services/chats/sharingCommits.js";

/** `ingest(app, businessId, arrivals)` takes messages in below the channels. */
export const ingest = sharingCommits(storeArrivals);
