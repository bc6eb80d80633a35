import { EVENTS } from "#core/events";
import { Refusal } from "#core/refusal";
import { VIEWS } from "#core/views";

const PAGE_SIZE = 2;

const queryOf = (fields) => new URLSearchParams(Object.entries(fields).filter(([, is]) => is));

/**
 * One agent's real cache, against the real server, over a link that the test controls: events wait
 * in `events` until they are delivered, and while `slow`, answers wait in `answers`.
 */
export const openFlakyPhone = async (code, person, filters) => {
  const { businessId, id: memberId, role } = person;
  const queryClient = new code.QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, retry: false } },
  });
  const live = code.createEmitter();
  const socket = await person.connect();
  const calls = new Set();
  const phone = { person, filters, events: [], answers: [], slow: false, missedSome: false };
  socket.on(EVENTS.conversationUpdated, (event) => phone.events.push(event));

  const call = async (...request) => {
    const answer = person.api.call(...request);
    calls.add(answer);
    const { status, body } = await answer.finally(() => calls.delete(answer));
    if (phone.slow) await new Promise((resolve) => phone.answers.push(resolve));
    if (status !== 200) throw new Refusal(status, body.error.code, body.error.message);
    return body;
  };
  const business = {
    ...{ memberId, role },
    key: (...rest) => code.businessKey(businessId, ...rest),
    api: {
      get: (path, params) => call("GET", `${path}?${queryOf({ ...params, limit: PAGE_SIZE })}`),
      post: (path, body) => call("POST", path, body),
    },
  };

  const viewOptions = (view) => ({
    ...code.viewQuery(business, view, filters),
    select: code.rowsOf,
  });
  const list = new code.InfiniteQueryObserver(queryClient, viewOptions(VIEWS[0]));
  const counts = new code.QueryObserver(queryClient, code.countsQuery(business, filters));
  const stops = [
    ...[code.catchUp, code.syncInbox].flatMap((start) => start({ live, queryClient })),
    ...[list, counts].map((observer) => observer.subscribe(() => {})),
    () => socket.close(),
    () => queryClient.clear(),
  ];

  return Object.assign(phone, {
    socket,
    list: () => list.getCurrentResult(),
    counts: () => counts.getCurrentResult().data,
    visit: (view) => list.setOptions(viewOptions(view)),
    scroll: () => {
      const { hasNextPage, isFetching, fetchNextPage } = phone.list();
      if (hasNextPage && !isFetching) fetchNextPage();
    },
    act: (...action) => code.actOnChats(queryClient, business, ...action),
    undo: (changes) => code.undoChanges(queryClient, business, changes),
    deliver: (event) => live.deliver(EVENTS.conversationUpdated, event),
    /** Events are only ever lost with the connection, and the app joins again after that. */
    rejoin: () => {
      phone.events.length = 0;
      phone.missedSome = false;
      live.deliver(code.LIVE.joined, { businessId });
    },
    served: () => Promise.all(calls),
    close: () => stops.forEach((stop) => stop()),
  });
};
