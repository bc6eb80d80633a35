/** Passes taps on to the app. One that comes before the app is listening waits for it. */
export const createTaps = () => {
  const handlers = new Set();
  let waiting = null;
  const tap = ({ businessId, conversationId } = {}) => {
    if (!businessId) return;
    const place = { businessId, conversationId: conversationId || undefined };
    waiting = handlers.size === 0 ? place : null;
    handlers.forEach((handler) => handler(place));
  };
  const onOpen = (handler) => {
    handlers.add(handler);
    if (waiting) tap(waiting);
    return () => void handlers.delete(handler);
  };
  return { tap, onOpen };
};
