import { storableDeep } from "#core/text";
import { isOutage } from "../../db/errors.js";
import { groupCommit } from "../../platform/groupCommit.js";
import { perApp } from "../../platform/modules.js";
import { changeChats } from "./work.js";

// Small enough that another business waits only milliseconds for the embedded connection.
const MOST_ITEMS = 200;

/** Turns `store(work, businessId, items, app)` into a service whose concurrent calls share commits. */
export const sharingCommits = (store) => {
  const committer = perApp((app) =>
    groupCommit(
      (businessId, items) => changeChats(app, (work) => store(work, businessId, items, app)),
      {
        mostItems: MOST_ITEMS,
        isOutage,
      },
    ),
  );
  return async (app, businessId, items) => {
    for (let start = 0; start < items.length; start += MOST_ITEMS) {
      await committer(app)(businessId, storableDeep(items.slice(start, start + MOST_ITEMS)));
    }
  };
};
