import { decideOnNotices, emitAlerts } from "../services/notifications/alerts.js";
import { decisionLogOf } from "../services/notifications/decisionLog.js";
import { pushDevicesOf } from "../services/notifications/devices.js";
import { enqueuePushes, hurryPushes } from "../services/notifications/pushQueue.js";

const decisionsOn = new WeakMap();

const isQueued = ({ pushOutcome }) => pushOutcome === "queued";

export const beforeCommit = async (app, outcome, tx) => {
  if (outcome.notices.length === 0) return;
  const decisions = await decideOnNotices(app, tx, outcome);
  for (const decision of decisions) {
    const needsPush = decision.notify && pushDevicesOf(app, decision.member).length > 0;
    decision.pushOutcome = needsPush ? "queued" : null;
  }
  if (decisions.some(isQueued)) await enqueuePushes(app, tx, decisions.filter(isQueued));
  decisionsOn.set(outcome, decisions);
};

export const afterCommit = (app, outcome) => {
  const decisions = decisionsOn.get(outcome) ?? [];
  decisions.forEach(decisionLogOf(app).record);
  emitAlerts(
    app,
    decisions.filter(({ notify }) => notify),
  );
  if (decisions.some(isQueued)) hurryPushes(app);
};
