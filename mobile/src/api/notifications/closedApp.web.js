import { conflict } from "#core/refusal";
import { pushGateway } from "../../device/push/gateway";
import { t } from "../../i18n";
import { deviceChoiceMade, selectDeviceChoices } from "../../store/notifications";
import { LIVE } from "../live";
import { quietly } from "./quietly";

const subscribe = async ({ api }) => {
  const { publicKey } = await api.get("/push");
  if (!publicKey) return false;
  const subscription = await pushGateway.subscribe(publicKey).catch(() => {
    throw conflict("no_push_service", t("notifications.device.noPushService"));
  });
  await api.put("/push/device", subscription);
  return true;
};

/** Subscriptions lapse, and each sign-in needs its own, so one is offered at every connection. */
export const reachClosedApp = (account) => [
  account.live.on(
    LIVE.connected,
    quietly(async () => {
      const { webPush } = selectDeviceChoices(account.store.getState());
      if (webPush && (await pushGateway.permission()) === "granted") await subscribe(account);
    }),
  ),
];

export const turnOnForClosedApp = async (account) =>
  account.store.dispatch(deviceChoiceMade({ webPush: await subscribe(account) }));

export const turnOffWebPush = async ({ api, store }) => {
  await api.delete("/push/device");
  store.dispatch(deviceChoiceMade({ webPush: false }));
  await pushGateway.unsubscribe();
};
