import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { previewLine } from "../src/screens/inbox/wording";
import { filtersChosen, inboxSlice, searchTyped, viewChosen } from "../src/store/inbox";
import { businessLost } from "../src/store/workspace";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();

it("takes over, closes and undoes, selects and searches from the list", async () => {
  const { business, ana } = await server.call("addTeam");
  const customer = await server.call("newCustomer", "Lena Fischer");
  const { id } = await server.call("receive", business, customer, "Is the blue frame in?");
  const stored = () => server.call("api", business, "ana", "get", `/conversations/${id}`);
  const becomes = (fields) => waitFor(async () => expect(await stored()).toMatchObject(fields));
  const onRow = async (...event) => fireEvent(await screen.findByText("Lena Fischer"), ...event);
  const byScreenReader = (actionName) =>
    onRow("accessibilityAction", { nativeEvent: { actionName } });

  await launchAs(server, ana);
  await press("See Unassigned");
  await byScreenReader("takeOver");
  await screen.findByText("Took over Lena Fischer");
  await becomes({ assigneeId: ana.id });

  await press(/Mine/, "tab");
  await onRow("longPress");
  await screen.findByText("1 selected");
  await press("Close");
  await screen.findByText("Closed Lena Fischer");
  await becomes({ status: "closed" });
  await press("Undo");
  await becomes({ status: "open" });

  await type("Search people and messages", "BLUE");
  expect(await screen.findByTestId("match")).toHaveTextContent("blue");
});

it("previews what needs the reader most", () => {
  const photo = { body: "", attachments: [{ mime: "image/jpeg" }] };
  const line = (facts) => {
    const row = { lastMessage: { body: "Hi\nthere" }, typing: [], draft: "", memberId: "me" };
    const { label, text } = previewLine({ ...row, ...facts });
    return label ? `${label}: ${text}` : text;
  };
  const failed = { ...photo, status: "failed" };
  const invoice = { body: "", attachments: [{ mime: "application/pdf", name: "2291.pdf" }] };

  expect(line({})).toBe("Hi there");
  expect(line({ lastMessage: { ...invoice, authorName: "Ben Okafor" } })).toBe(
    "Ben: File · 2291.pdf",
  );
  expect(line({ lastMessage: { ...photo, kind: "voice" } })).toBe("Voice message");
  expect(line({ unsent: photo })).toBe("Queued: Photo");
  expect(line({ unsent: photo, draft: "Soon" })).toBe("Draft: Soon");
  expect(line({ lastMessage: failed, draft: "Soon" })).toBe("Not sent: Photo");
  expect(line({ unsent: { body: "Yes", refusal: { code: "reply_held" } } })).toBe("Held: Yes");
  expect(line({ lastMessage: failed, typing: [{ name: "Ben Okafor" }] })).toBe("Ben is replying…");
});

it("keeps a view, filters and a search for each business, until it is lost", () => {
  const choices = (businessId) => [
    viewChosen({ businessId, view: "closed" }),
    filtersChosen({ businessId, filters: { tag: "vip", unread: false } }),
    searchTyped({ businessId, text: businessId }),
  ];
  const actions = [...choices("a"), ...choices("b"), businessLost("a")];
  expect(actions.reduce(inboxSlice.reducer, undefined)).toEqual({
    viewByBusiness: { b: "closed" },
    filtersByBusiness: { b: { tag: "vip" } },
    searchByBusiness: { b: "b" },
  });
});
