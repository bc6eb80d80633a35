import { useEffect, useMemo, useState } from "react";
import { edgeShowing, isBrief, lastSeenAmong, nextEdge, splitAt } from "#core/reading";
import { useBusiness } from "../../../hooks/useBusiness";

const FETCH_WHEN_FEWER_AHEAD = 20;

/** A message so late that its place is above all that is loaded cannot be waited for. */
const lateBeyond = ({ lastMessage }, stored) =>
  stored.length > 0 &&
  lastMessage?.createdAt < stored.at(-1).createdAt &&
  stored.every(({ seq }) => seq < lastMessage.seq)
    ? lastMessage.id
    : null;

/**
 * Where the reader is in a thread. At its end they follow it. Anywhere else it is `paused`: newer
 * messages stay out of the list and count as unseen, until the reader scrolls or jumps to them.
 */
export const useReading = (conversation, { query, stored, unsent, markedId, leaveExcerpt }) => {
  const { memberId } = useBusiness();
  const [pause, setPause] = useState(null);
  // Which end was reached, as a late second report of it must not count for the next one.
  const [reachedEdge, setReachedEdge] = useState(null);
  const [seeking, setSeeking] = useState(Boolean(markedId));
  const [jumps, setJumps] = useState(0);
  const { hasPreviousPage: hasNewer, fetchPreviousPage, isFetching, isError } = query;

  const { shown, ahead } = useMemo(() => splitAt(stored, pause?.edge), [stored, pause]);
  const upToDate = ahead.length === 0 && !hasNewer;
  const messages = useMemo(
    () => (upToDate ? [...unsent, ...shown] : shown),
    [upToDate, unsent, shown],
  );
  const lastArrived = useMemo(() => lastSeenAmong(stored, memberId), [stored, memberId]);
  const lastSeenMessageId = pause?.seenId ?? lateBeyond(conversation, stored) ?? lastArrived;

  const pauseAt = (edge, seenId) => setPause({ edge, seenId, lastSeq: conversation.lastSeq });

  const atEnd = pause && pause.edge === reachedEdge;
  if (seeking && stored.length > 0) {
    const index = stored.findIndex(({ id }) => id === markedId);
    const edge = index >= 0 && edgeShowing(stored, index);
    if (edge) pauseAt(edge, edge.id);
    setSeeking(false);
  } else if (atEnd && !hasNewer && isBrief(ahead)) {
    setPause(null);
  } else if (atEnd && ahead.length > 0) {
    setPause({ ...pause, edge: nextEdge(ahead) });
  }

  const needsNewer = hasNewer && ahead.length < FETCH_WHEN_FEWER_AHEAD && !isFetching && !isError;
  useEffect(() => {
    if (needsNewer) fetchPreviousPage();
  }, [needsNewer, fetchPreviousPage]);

  const isNews = ({ seq, direction, authorId }) =>
    seq > pause.lastSeq && direction !== "event" && authorId !== memberId;

  return {
    messages,
    lastSeenMessageId,
    paused: Boolean(pause),
    newCount: pause ? stored.filter(isNews).length : 0,
    jumps,
    /** The list reports whether its newest row is in view. */
    setAtEnd: (reached) => {
      setReachedEdge(reached ? pause?.edge : null);
      if (!reached && !pause && stored.length > 0) pauseAt(stored[0], lastSeenMessageId);
    },
    showLatest: () => {
      if (!pause) return;
      if (hasNewer) leaveExcerpt();
      setPause(null);
      setJumps(jumps + 1);
    },
  };
};
