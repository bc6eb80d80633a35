// What only Android has: a channel for each business, and a service that keeps the app running.
import notifee, { AndroidForegroundServiceType, AndroidImportance } from "@notifee/react-native";
import { t } from "../../i18n";

const SERVICE_ID = "stay-connected";

/** The icon is written by plugins/notifications.js. */
export const ANDROID_LOOK = { smallIcon: "ic_notification", pressAction: { id: "default" } };

/** Makes or renames the business's channel, in which a person picks its sound. Gives its id. */
export const channelFor = ({ businessId, businessName }) =>
  notifee.createChannel({
    id: businessId,
    name: businessName,
    importance: AndroidImportance.HIGH,
    sound: "default",
  });

/** Leaves a channel for each of the memberships, and none for any other business. */
export const keepChannelsFor = async (memberships) => {
  const wanted = [SERVICE_ID, ...(await Promise.all(memberships.map(channelFor)))];
  const stale = (await notifee.getChannels()).filter(({ id }) => !wanted.includes(id));
  await Promise.all(stale.map(({ id }) => notifee.deleteChannel(id)));
};

export const isChannelBlocked = (businessId) => notifee.isChannelBlocked(businessId);

export const openChannelSettings = (businessId) => notifee.openNotificationSettings(businessId);

export const openBatterySettings = () => notifee.openBatteryOptimizationSettings();

// The account and its socket live outside React. They only need the process and its timers kept
// alive, which lasts for as long as this task does.
let endTask = () => {};
notifee.registerForegroundService(() => new Promise((resolve) => (endTask = resolve)));

export const startService = async () =>
  notifee.displayNotification({
    id: SERVICE_ID,
    title: t("notifications.service.title"),
    body: t("notifications.service.body"),
    android: {
      ...ANDROID_LOOK,
      channelId: await notifee.createChannel({
        id: SERVICE_ID,
        name: t("notifications.device.stayConnected"),
        importance: AndroidImportance.LOW,
        badge: false,
      }),
      ongoing: true,
      onlyAlertOnce: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  });

export const stopService = async () => {
  await notifee.stopForegroundService();
  endTask();
};
