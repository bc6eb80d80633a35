import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, QueryClient } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { launchImageLibrary } from "react-native-image-picker";
import { DAY, HOUR } from "#core/time";
import { currentAccount, signIn, signOut } from "../src/api/currentAccount";
import { tidyFiles } from "../src/api/files/tidy";
import { createRequest } from "../src/api/http";
import { businessKey, MEMBERSHIPS_KEY } from "../src/api/keys";
import { BOUNDS, chooseRecords } from "../src/api/savedCache/choose";
import { createSession } from "../src/api/session";
import { openPlace } from "../src/hooks/places";
import { createAccountStore } from "../src/store/accountStore";
import { cacheSaved } from "../src/store/cache";
import { selectSends, sendQueued } from "../src/store/outbox";
import { businessLost } from "../src/store/workspace";
import { launchAs, press, type, withServer } from "./support/app";
import { pickedFile, textAt } from "./support/phoneFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: () => {
      let size;
      const saveAsync = async ({ format }) => ({
        uri: require("./support/phoneFiles").pickedFile("out", `${format} ${JSON.stringify(size)}`),
      });
      const release = () => {};
      return {
        release,
        resize: (to) => (size = to),
        renderAsync: async () => ({ release, saveAsync }),
      };
    },
  },
}));

const server = withServer();

const storedKeys = async (pattern) =>
  (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));

// With no layout here, a closed sheet never finishes sliding away.
const attachFrom = async (name) => {
  await press("Attach");
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
};

const pickDocument = async (name, contents) => {
  const asset = { uri: pickedFile("picked", contents), name, mimeType: "application/pdf" };
  getDocumentAsync.mockResolvedValueOnce({ assets: [asset] });
  await attachFrom(/^File/);
};

test("files are picked, queued offline, uploaded, opened, tidied and wiped", async () => {
  const { business, ana } = await server.call("addTeam");
  const visitor = await server.call("newCustomer", "Yuki Mori", "web");
  const chat = await server.call("receive", business, visitor, "Have you got a price list?");
  await launchAs(server, ana);
  await screen.findByRole("tab", { name: /Unassigned/ });
  openPlace({ businessId: business.id, conversationId: chat.id });
  await screen.findByLabelText("Message");
  await screen.findAllByText("Have you got a price list?");
  const account = await currentAccount();
  onlineManager.setOnline(false);

  await pickDocument("huge.pdf", new Uint8Array(20 * 1024 * 1024));
  await screen.findByText("File too large (max 16 MB)");
  await pickDocument("../Größen 100%.pdf", "prices");
  await screen.findByRole("button", { name: "Remove ../Größen 100%.pdf" });
  const photo = { uri: pickedFile("raw", "raw"), fileName: "IMG_1.heic", type: "image/heic" };
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ ...photo, width: 3024, height: 4032 }] });
  await attachFrom(/^Photo/);
  await screen.findByRole("button", { name: "Remove IMG_1.jpg" });
  await type("Message", "Here you go.");
  await press("Send");
  await screen.findAllByText("Offline · 1 message queued");
  await tidyFiles(account, Date.now() + HOUR);
  expect(await account.files.unsent.list()).toHaveLength(2);

  onlineManager.setOnline(true);
  await waitFor(() => expect(selectSends(account.store.getState())).toEqual([]));
  const { items } = await server.call(
    "api",
    business,
    "ana",
    "get",
    `/conversations/${chat.id}/messages`,
  );
  const { body, attachments } = items.find(({ direction }) => direction === "out");
  expect([body, ...attachments.map(({ name, mime }) => `${name} ${mime}`)]).toEqual([
    "Here you go.",
    "../Größen 100%.pdf application/pdf",
    "IMG_1.jpg image/jpeg",
  ]);
  expect(await account.apiFor(business.id).get(`/files/${attachments[1].id}`)).toBe(
    'jpeg {"height":2048}',
  );
  await tidyFiles(account, Date.now() + HOUR);
  expect(await account.files.unsent.list()).toEqual([]);

  await press("Open or share ../Größen 100%.pdf 1 KB");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[shared]] = shareAsync.mock.calls;
  expect(decodeURI(shared)).toMatch(/\/received-[^/]+\/[^/]+\/_Größen_100_\.pdf$/);
  expect(await textAt(shared)).toBe("prices");

  await signOut(account);
  await screen.findByRole("button", { name: "Sign in" });
  expect(await account.files.received.list()).toEqual([]);
  expect(await storedKeys(new RegExp(account.key))).toEqual([]);
});

test("five calls that get 401 together share one refresh", async () => {
  const { ana } = await server.call("addTeam");
  const request = jest.fn(createRequest(server.url));
  const data = { email: ana.email, password: ana.password };
  const { accessToken, refreshToken, user } = await request({
    method: "post",
    url: "/auth/sign-in",
    data,
  });
  await require("expo-secure-store").setItemAsync(`refresh-token.${user.id}`, refreshToken);
  const onEnded = jest.fn();
  const session = createSession({
    request,
    userId: user.id,
    firstAccessToken: accessToken,
    onEnded,
  });
  await server.call("advanceClock", HOUR);

  request.mockClear();
  await Promise.all([1, 2, 3, 4, 5].map(() => session.request({ url: "/memberships" })));
  const callsTo = (path) => request.mock.calls.filter(([{ url }]) => url === path).length;
  expect([callsTo("/memberships"), callsTo("/auth/refresh")]).toEqual([10, 1]);
  expect(onEnded).not.toHaveBeenCalled();
});

describe("what is saved", () => {
  const now = 100 * DAY;
  const list = (count, length) => ({
    pages: [0, 1].map(() => ({
      items: Array(count).fill({ body: "語".repeat(length) }),
      nextCursor: "more",
    })),
    pageParams: [undefined, "more"],
  });
  const recordsOf = (entries) => {
    const client = new QueryClient();
    for (const [key, data, age = 0] of entries)
      client.setQueryData(key, data, { updatedAt: now - age });
    return chooseRecords(client.getQueryCache().getAll(), now);
  };

  test("stays below Android's limits, newest first, and always holds the memberships", () => {
    const threads = Array.from({ length: 200 }, (_, age) => [
      businessKey("a", "thread", age),
      list(50, (age * 7919 + 20_000) % 30_000),
      age,
    ]);
    const records = Object.values(recordsOf([...threads, [MEMBERSHIPS_KEY, [{}], 90 * DAY]]));
    const bytes = records.map((record) => Buffer.byteLength(JSON.stringify(record)));
    expect(Math.max(...bytes)).toBeLessThan(2_000_000);
    expect(bytes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
    expect(records.slice(0, 2).map(({ queryKey }) => queryKey)).toEqual([
      MEMBERSHIPS_KEY,
      threads[0][0],
    ]);
    expect(records[1].data.pages).toEqual([{ items: expect.any(Array), nextCursor: null }]);
  });

  test("leaves out searches, old chats and what is not needed offline", () => {
    const entries = [
      [businessKey("a", "views", "mine", { q: "refund" }), list(1, 1)],
      [businessKey("a", "thread", "old"), list(1, 1), BOUNDS.ageMs],
      [businessKey("a", "reports"), {}],
    ];
    expect(recordsOf(entries)).toEqual({});
  });

  test("a running app keeps a chat that is out of sight for as long", async () => {
    await signIn({ serverUrl: server.url, ...(await server.call("addTeam")).ben });
    const account = await currentAccount();
    const key = businessKey("a", "conversation", "unseen");
    jest.useFakeTimers();
    const client = new QueryClient({ defaultOptions: account.queryClient.getDefaultOptions() });
    client.setQueryData(key, {});
    jest.advanceTimersByTime(13 * DAY);
    jest.useRealTimers();
    await signOut(account);
    expect(client.getQueryData(key)).toEqual({});
  });

  const withCacheOf = async (key, businesses) => {
    const opened = createAccountStore(key);
    await opened.ready;
    const queries = recordsOf(businesses.map((id) => [businessKey(id, "counts"), {}]));
    opened.store.dispatch(cacheSaved({ clockOffset: 5, queries }));
    await opened.persistor.flush();
    return opened;
  };

  test("drops a lost business and keeps the others", async () => {
    const { store, persistor } = await withCacheOf("account:two", ["lost", "kept"]);
    for (const id of ["lost", "kept"]) store.dispatch(sendQueued({ clientId: id, businessId: id }));
    await persistor.flush();
    store.dispatch(businessLost("lost"));
    await persistor.flush();
    expect(await storedKeys(/account:two.*lost/)).toEqual([]);
    expect(await storedKeys(/account:two.*kept/)).toHaveLength(2);
  });

  test("gives up the cache for a send when the storage is full", async () => {
    const { store, persistor } = await withCacheOf("account:full", ["a"]);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    store.dispatch(sendQueued({ clientId: "1", body: "We do." }));
    await persistor.flush();
    const restarted = createAccountStore("account:full");
    await restarted.ready;
    expect(selectSends(restarted.store.getState())).toMatchObject([{ body: "We do." }]);
    expect(await storedKeys(/account:full:cache/)).toEqual([]);
  });
});
