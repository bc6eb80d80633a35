import notifee, { AndroidVisibility, AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { ANDROID_LOOK, channelFor } from "./android";
import { createTaps } from "./taps";

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: "unasked",
  [AuthorizationStatus.DENIED]: "denied",
  [AuthorizationStatus.AUTHORIZED]: "granted",
  [AuthorizationStatus.PROVISIONAL]: "granted",
};

const taps = createTaps();
let owner = null;

// Android gives a tap that was followed long ago as the initial one, whenever the app's view starts.
const followed = new Set();
const nameOf = ({ tag, at }) => `${tag} ${at}`;

const follow = (data = {}) => {
  followed.add(nameOf(data));
  taps.tap(data);
};

const followInitial = async () => {
  const data = (await notifee.getInitialNotification())?.notification?.data;
  if (data && !followed.has(nameOf(data))) follow(data);
};

const hear = async ({ type, detail }) => {
  if (type === EventType.PRESS) follow(detail.notification?.data);
};
// Set while the bundle loads, because the system may start it for nothing but this event.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

const escapeHtml = (text) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const shown = async () =>
  (await notifee.getDisplayedNotifications())
    .map(({ notification }) => notification.data)
    .filter((data) => data?.tag);

const clear = (tags) => Promise.all(tags.map((tag) => notifee.cancelDisplayedNotification(tag)));

const setBadge = (count) => notifee.setBadgeCount(count);

/** The phone's PushGateway, as localGateway.js describes it. What it shows comes by our socket. */
export const pushGateway = {
  register: async (token) => void (owner = token),

  unregister: async () => {
    owner = null;
    await clear((await shown()).map(({ tag }) => tag));
    await setBadge(0);
  },

  onOpen: (handler) => {
    // iOS reports the tap that opened the app as an event.
    if (Platform.OS === "android") followInitial();
    return taps.onOpen(handler);
  },

  /** Android says "denied" before it has been asked, too. */
  permission: async () =>
    PERMISSIONS[(await notifee.getNotificationSettings()).authorizationStatus],

  askPermission: async () => PERMISSIONS[(await notifee.requestPermission()).authorizationStatus],

  show: async ({ tag, kind, businessId, conversationId, businessName, title, body, at }) => {
    const channelId = await channelFor({ businessId, businessName });
    if (!owner) return;
    // Android reads both as HTML, and a customer's words must stay text.
    const asText = Platform.OS === "android" ? escapeHtml : String;
    await notifee.displayNotification({
      id: tag,
      title: asText(title),
      body: asText(body),
      data: { tag, kind, businessId, conversationId: conversationId ?? "", at: String(at) },
      android: {
        ...ANDROID_LOOK,
        channelId,
        timestamp: at,
        showTimestamp: true,
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: { sound: "default", threadId: businessId },
    });
  },

  shown,
  clear,
  setBadge,
};
