import { listIn, setIconBadge, showIn, trayOwner } from "./browserTray";
import { createTaps } from "./taps";

const PERMISSIONS = { granted: "granted", denied: "denied", default: "unasked" };

// Missing on plain HTTP, and on an iPhone until the app is on the Home Screen.
const supported = "serviceWorker" in navigator && "PushManager" in window;

const taps = createTaps();
if (supported) navigator.serviceWorker.onmessage = ({ data }) => taps.tap(data.open);

const registration = async () => supported && navigator.serviceWorker.getRegistration();

const inTray = async () => {
  const registered = await registration();
  return registered?.active ? listIn(registered) : [];
};

const permission = async () => (supported ? PERMISSIONS[Notification.permission] : "unsupported");

const toBase64url = (bytes) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes)))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");

const unsubscribe = async () =>
  (await (await registration())?.pushManager?.getSubscription())?.unsubscribe();

/** The browser's PushGateway, as localGateway.js describes it, and its Web Push subscription. */
export const pushGateway = {
  register: trayOwner.set,

  unregister: async () => {
    await trayOwner.remove();
    for (const notification of await inTray()) notification.close();
    await setIconBadge(0);
    await unsubscribe();
  },

  onOpen: taps.onOpen,
  permission,
  /** Call it straight from a tap, or Safari refuses. */
  askPermission: async () => PERMISSIONS[await Notification.requestPermission()],

  show: async (notification) => {
    const registered = (await permission()) === "granted" && (await registration());
    if (registered?.active && (await trayOwner.get())) await showIn(registered, notification);
  },

  shown: async () => (await inTray()).map(({ data }) => data),

  clear: async (tags) => {
    for (const notification of await inTray()) {
      if (tags.includes(notification.tag)) notification.close();
    }
  },

  setBadge: setIconBadge,

  /** Gives the subscription as the server takes it. One made with another key is replaced. */
  subscribe: async (publicKey) => {
    const { pushManager } = await navigator.serviceWorker.ready;
    const old = await pushManager.getSubscription();
    if (old && toBase64url(old.options.applicationServerKey) !== publicKey) await old.unsubscribe();
    const options = { userVisibleOnly: true, applicationServerKey: publicKey };
    return (await pushManager.subscribe(options)).toJSON();
  },

  unsubscribe,
};
