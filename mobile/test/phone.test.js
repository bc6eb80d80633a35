// What only a phone has: links, the back button, the keyboard, date pickers and native styles.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Linking,
  Modal,
  Platform,
  processColor,
  RefreshControl,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";
import { launchCamera } from "react-native-image-picker";
import { SwipeRow } from "react-native-swipe-list-view";
import Toast from "react-native-toast-message";
import { DAY, MINUTE } from "#core/time";
import { currentAccount, signOut } from "../src/api/currentAccount";
import { PALETTES } from "../src/theme/palettes";
import { launch, launchAs, press, type, withServer } from "./support/app";
import { pickedFile } from "./support/phoneFiles";

const server = withServer();
const isAndroid = Platform.OS === "android";

afterEach(async () => {
  jest.restoreAllMocks();
  const account = await currentAccount();
  if (account) await signOut(account);
});

const teamWithChat = async () => {
  const team = await server.call("addTeam");
  const customer = await server.call("newCustomer", "Yuki Mori", "web");
  const chat = await server.call("receive", team.business, customer, "Is the blue frame in?");
  const stored = () => server.call("api", team.business, "ana", "get", `/conversations/${chat.id}`);
  return { ...team, chat, stored, link: (path) => `teaminbox://b/${team.business.id}/${path}` };
};

const followLink = (url) => {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  act(() => listener({ url }));
};

const fromSystem = (...event) => act(() => void DeviceEventEmitter.emit(...event));

const showKeyboard = (height) =>
  fromSystem(isAndroid ? "keyboardDidShow" : "keyboardWillShow", {
    endCoordinates: { height, screenY: 800 - height },
  });

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

it("wants HTTPS in a release build, and says when no business is linked", async () => {
  const { business, ben } = await server.call("addTeam");
  await server.call("run", require.resolve("./support/members.mjs"), "remove", business, ben);
  await launch(server);
  await type("Email", ben.email);
  await type("Password", ben.password);
  await press(/^Server:/);
  const release = jest.replaceProperty(globalThis, "__DEV__", false);
  await press("Sign in");
  await screen.findByText(/only to an address that starts with https/);

  release.restore();
  await press("Sign in");
  await screen.findByText("No business linked to this account");
  await server.call("join", business, "Ben Okafor", "agent", ben.email);
  await screen.findByRole("tab", { name: /Unassigned/ });
});

it("opens a link that arrived at Sign-in once the person is in", async () => {
  const { ben, chat, link } = await teamWithChat();
  await launch(server);
  await type("Email", ben.email);
  followLink(link(`chat/${chat.id}`));
  await type("Password", ben.password);
  await press("Sign in");
  await screen.findByLabelText("Message");
  expect(await screen.findByText("Is the blue frame in?")).toBeTruthy();
});

it("does not open the link that launched the app again at a later sign-in", async () => {
  const { ben, chat, link } = await teamWithChat();
  Linking.getInitialURL.mockResolvedValue(link(`chat/${chat.id}`));
  await launchAs(server, ben);
  await screen.findByLabelText("Message");
  await signOut(await currentAccount());
  await type("Email", ben.email);
  await type("Password", ben.password);
  await press("Sign in");
  await screen.findByRole("tab", { name: /Unassigned/ });
  Linking.getInitialURL.mockResolvedValue(null);
  expect(screen.queryByLabelText("Message")).toBeNull();
});

it("ends a pull to refresh that finds no network", async () => {
  const { ben } = await teamWithChat();
  await launchAs(server, ben);
  await screen.findByRole("button", { name: "See Unassigned" });
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0].props;
  onlineManager.setOnline(false);
  act(() => control().onRefresh());
  await waitFor(() => expect(control().refreshing).toBe(false));
  onlineManager.setOnline(true);
});

it("opens links, and keeps toasts and fields above the keyboard", async () => {
  const { ben, chat, link } = await teamWithChat();
  Linking.getInitialURL.mockResolvedValueOnce(link(`chat/${chat.id}`));
  await launchAs(server, ben);
  const box = await screen.findByLabelText("Message");
  expect(styleOf(box)).toMatchObject({ position: "absolute", fontSize: 16 });
  expect(processColor(styleOf(box).color)).toBe(processColor(PALETTES.light.text));
  const colours = screen.root
    .findAll(({ type }) => typeof type === "string")
    .flatMap((view) => Object.entries(styleOf(view)).filter(([name]) => /color$/i.test(name)));
  expect(colours.filter(([, colour]) => processColor(colour) === undefined)).toEqual([]);

  const toastOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
  const resting = toastOffset();
  showKeyboard(300);
  expect(toastOffset()).toBe(resting + 300);

  followLink(link("contacts/new"));
  await screen.findByLabelText("Notes");
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const field = { measureLayout: (_, answer) => answer(0, 500, 320, 100), blur: () => {} };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  jest.spyOn(form.instance, "getInnerViewRef").mockReturnValue({});
  const scrollTo = jest.spyOn(form.instance, "scrollTo").mockClear();
  for (const height of [700, 400]) form.props.onLayout({ nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual([[{ y: 240 }]]);

  followLink(link("manage/reports"));
  await screen.findByText("Only admins can open this");
  await press("Go to the inbox");
  await screen.findByRole("tab", { name: /Unassigned/ });
});

it("takes over by a swipe, sends a photo and a link button, and snoozes to a picked time", async () => {
  const { ana, stored } = await teamWithChat();
  await launchAs(server, ana);
  await press("See Unassigned");
  await screen.findByText("Yuki Mori");
  const row = screen.UNSAFE_getByType(SwipeRow).instance;
  const drag = { dx: 120, dy: 0, vx: 0 };
  act(() => row.handlePanResponderMove({}, drag));
  act(() => row.handlePanResponderRelease({}, drag));
  await screen.findByText("Took over Yuki Mori");
  await press(/Mine/, "tab");
  await press(/^Yuki Mori/);

  const shot = { uri: pickedFile("shot", "pixels"), fileName: "frame.jpg", type: "image/jpeg" };
  launchCamera.mockResolvedValueOnce({ assets: [shot] });
  await press("Attach");
  await press(/^Take a photo/);
  await screen.findByRole("button", { name: "Remove frame.jpg" });
  await press("Attach");
  fireEvent.press((await screen.findAllByRole("button", { name: /^Link button/ })).at(-1));
  await type("Button label", "See the frame");
  await type("Link", "https://harbor.example/frame");
  await press("Add button");
  await screen.findByRole("button", { name: /^Remove.*See the frame/ });
  await type("Message", "It is.");
  await press("Send");
  await screen.findByRole("img", { name: "Sent" });
  await press("See the frame", "link");
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("https://harbor.example/frame"));
  await press(/^View frame\.jpg/);
  await screen.findByRole("button", { name: "Open or share frame.jpg" });
  // Android's back button.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await press("Snooze");
  await press(/^Pick a time/);
  const until = new Date(Math.floor((Date.now() + 3 * DAY) / MINUTE) * MINUTE);
  if (isAndroid) await press(/^\d\d:\d\d$/);
  const { onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.calls.at(-1)[0]
    : (await screen.findByLabelText("Snooze until")).props;
  act(() => onValueChange({}, until));
  await press("Snooze until then");
  await waitFor(async () => expect((await stored()).snoozeUntil).toBe(until.toISOString()));
});

if (isAndroid) {
  it("goes back one step at a time: sheet, selection, chat", async () => {
    const { ana } = await teamWithChat();
    const back = () => fromSystem("hardwareBackPress");
    await launchAs(server, ana);
    await press("See Unassigned");
    fireEvent(await screen.findByText("Yuki Mori"), "longPress");
    await press("Snooze");
    await screen.findByText("Snooze Yuki Mori");
    back();
    expect(screen.getByText("1 selected")).toBeTruthy();
    back();
    expect(screen.queryByText("1 selected")).toBeNull();

    await press(/^Yuki Mori/);
    await screen.findByLabelText("Message");
    back();
    await waitFor(() => expect(screen.queryByLabelText("Message")).toBeNull());
  });
}
