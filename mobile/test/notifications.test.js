import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking, Platform } from "react-native";
import App from "../src/App";
import { currentAccount, signIn, signOut } from "../src/api/currentAccount";
import { createLocalGateway } from "../src/device/push/localGateway";
import { navigationRef } from "../src/hooks/places";
import { launchAs, press, withServer } from "./support/app";

let mockGateway;
jest.mock("../src/device/push/gateway", () => ({
  pushGateway: new Proxy({}, { get: (_, name) => mockGateway?.[name] }),
}));
const notifeeGateway = jest.requireActual("../src/device/push/gateway").pushGateway;
const [[tellInBackground]] = notifee.onBackgroundEvent.mock.calls;

const server = withServer();
let harbor, luna, ana;

const writeToLuna = async (body, name = "Inês Carvalho") =>
  server.call("receive", luna.business, await server.call("newCustomer", name), body);

const placeOf = ({ businessId, id }) => ({ businessId, conversationId: id });

const untilConnected = () =>
  waitFor(async () => expect((await currentAccount()).live.isConnected()).toBe(true));

const start = async (gateway) => {
  mockGateway = gateway;
  await launchAs(server, ana);
  await screen.findByRole("button", { name: /^Harbor Bikes/ });
  await untilConnected();
};

const expectChatInLuna = async (chat, words) => {
  await waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute().params).toEqual(placeOf(chat)),
  );
  expect(await screen.findByText(words)).toBeTruthy();
  await press("Back");
  expect(await screen.findByRole("button", { name: /^Luna Dental/ })).toBeTruthy();
};

beforeEach(async () => {
  mockGateway = createLocalGateway();
  AppState.currentState = "active";
  harbor = await server.call("addTeam");
  luna = await server.call("addTeam", { name: "Luna Dental" });
  ana = harbor.ana;
  await server.call("join", luna.business, "Ana Martins", "agent", ana.email);
});

afterEach(async () => {
  await signOut(await currentAccount());
  jest.clearAllMocks();
});

describe("through the local gateway", () => {
  it("check 10: Notification deep link", async () => {
    await signIn({ serverUrl: server.url, ...ana });
    const chat = await writeToLuna("Can I move Thursday?");
    mockGateway.fire(placeOf(chat));
    render(<App />);
    await expectChatInLuna(chat, "Can I move Thursday?");
    expect(mockGateway.token).toBe(ana.userId);
  });

  it("opens a tapped chat after signing in", async () => {
    const chat = await writeToLuna("Are you open?");
    mockGateway.fire(placeOf(chat));
    await launchAs(server, ana);
    await expectChatInLuna(chat, "Are you open?");
  });

  it("shows a banner in front; in the background, what came and what it missed", async () => {
    await start(mockGateway);
    const bodies = async () => (await mockGateway.shown()).map(({ body }) => body);
    await writeToLuna("In front");
    await screen.findByRole("button", { name: "In front" });
    expect(await bodies()).toEqual([]);

    AppState.currentState = "background";
    const chat = await writeToLuna("Behind", "Omar Haddad");
    await waitFor(async () => expect(await bodies()).toEqual(["Behind"]));
    const { live } = await currentAccount();
    live.close();
    await writeToLuna("In a tunnel", "Yuki Mori");
    live.open();
    await waitFor(async () => expect(await bodies()).toEqual(["Behind", "In a tunnel"]));
    await waitFor(() => expect(mockGateway.badge).toBe(3));

    AppState.currentState = "active";
    mockGateway.fire(placeOf(chat));
    await waitFor(async () => expect(await bodies()).toEqual(["In a tunnel"]));
    await expectChatInLuna(chat, "Behind");
  });

  it("pauses and mutes a business, and says why it did not ring", async () => {
    await start(mockGateway);
    await press("Settings", "tab");
    await press(/^Luna Dental/);
    await press("1 h");
    await screen.findByText(/^Right now: Paused until/);
    await press(/^Change times and days/);
    await press("Save");
    await screen.findByRole("switch", { name: /^22:00 to 07:00/, checked: true });
    await press(/^Notify me for this business/, "switch");
    const { api } = await currentAccount();
    await waitFor(async () =>
      expect((await api.get("/memberships")).items[1]).toMatchObject({
        notifyEnabled: false,
        notifications: { quietHours: { enabled: true } },
      }),
    );
    await writeToLuna("Hello");
    await press(/^Recent decisions/);
    expect(await screen.findByText("Not notified: this business was muted")).toBeTruthy();
  });
});

describe("through Notifee", () => {
  const permit = (authorizationStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  };
  beforeEach(() => permit(AuthorizationStatus.AUTHORIZED));

  it("shows a message as text in its business's channel, and follows a tap", async () => {
    await start(notifeeGateway);
    AppState.currentState = "background";
    const chat = await writeToLuna("<b>1 & 2");
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
    const [[notification]] = notifee.displayNotification.mock.calls;
    expect(notification).toMatchObject({
      id: chat.id,
      title: "Inês Carvalho · Luna Dental",
      body: Platform.OS === "android" ? "&#60;b&#62;1 &#38; 2" : "<b>1 & 2",
      android: { channelId: luna.business.id },
    });
    // The library's own check of what it is given.
    jest
      .requireActual("@notifee/react-native/dist/validators/validateNotification")
      .default(notification);
    await tellInBackground({ type: EventType.PRESS, detail: { notification } });
    await expectChatInLuna(chat, "<b>1 & 2");
  });

  it("opens the chat whose notification started the app", async () => {
    mockGateway = notifeeGateway;
    await signIn({ serverUrl: server.url, ...ana });
    const chat = await writeToLuna("From cold");
    const detail = { notification: { data: placeOf(chat) } };
    if (Platform.OS === "android") notifee.getInitialNotification.mockResolvedValueOnce(detail);
    else await tellInBackground({ type: EventType.PRESS, detail });
    render(<App />);
    await expectChatInLuna(chat, "From cold");
  });

  it("follows a tap once, though Android reports it again when the view restarts", async () => {
    await signIn({ serverUrl: server.url, ...ana });
    const chat = await writeToLuna("Long ago");
    const detail = { notification: { data: { ...placeOf(chat), tag: chat.id, at: "1" } } };
    const opened = jest.fn();
    await tellInBackground({ type: EventType.PRESS, detail });
    const reportedAgain = Promise.resolve(detail);
    if (Platform.OS === "android")
      notifee.getInitialNotification.mockReturnValueOnce(reportedAgain);
    const stop = notifeeGateway.onOpen(opened);
    await reportedAgain.then(() => new Promise(setImmediate)).finally(stop);
    expect(opened.mock.calls).toEqual([[placeOf(chat)]]);
  });

  it("asks from the inbox, and once denied links to the system's settings", async () => {
    permit(AuthorizationStatus[Platform.OS === "ios" ? "NOT_DETERMINED" : "DENIED"]);
    await start(notifeeGateway);
    const turnOn = await screen.findByRole("button", { name: "Turn on" });
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    permit(AuthorizationStatus.DENIED);
    fireEvent.press(turnOn);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    await press("Settings", "tab");
    await screen.findByText("Notifications off");
    await press("Open system settings", "link");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("says what it can do while closed; on Android, stays connected until sign-out", async () => {
    await start(notifeeGateway);
    await press("Settings", "tab");
    if (Platform.OS === "ios") return void (await screen.findByText(/^iOS cannot wake this app/));
    await press(/^Stay connected/, "switch");
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
    expect(notifee.displayNotification.mock.calls[0][0].android.asForegroundService).toBe(true);
    expect(notifee.createChannel.mock.calls.map(([{ name }]) => name)).toEqual(
      expect.arrayContaining(["Harbor Bikes", "Luna Dental"]),
    );
    await (await currentAccount()).close();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
