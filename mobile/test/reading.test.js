import { act, renderHook } from "@testing-library/react-native";
import { toIso } from "#core/time";
import { BusinessContext } from "../src/hooks/useBusiness";
import { useReading } from "../src/screens/conversation/hooks/useReading";

const stored = Array.from({ length: 15 }, (_, index) => 15 - index).map((seq) => ({
  id: `m${seq}`,
  seq,
  createdAt: toIso(seq * 1000),
  body: "Hello",
  attachments: [],
}));

const wrapper = ({ children }) => (
  <BusinessContext value={{ memberId: "me" }}>{children}</BusinessContext>
);

it("takes one step towards the newest message, however often the list reports one end", () => {
  const thread = { query: {}, stored, unsent: [], markedId: "m1" };
  const { result } = renderHook(() => useReading({ lastSeq: 15 }, thread), { wrapper });
  const place = () => [result.current.messages[0].id, result.current.paused];
  expect(place()).toEqual(["m4", true]);

  const { setAtEnd } = result.current;
  act(() => setAtEnd(true));
  act(() => setAtEnd(true));
  expect(place()).toEqual(["m12", true]);

  act(() => result.current.setAtEnd(true));
  expect(place()).toEqual(["m15", false]);
});
