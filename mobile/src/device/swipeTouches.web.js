/**
 * Keeps the browser out of sideways swipes on `element`, until the returned function is called. It
 * would hold back moves that it took for a scroll, and spend the next tap on stopping a fling.
 */
export const keepSwipeFromPage = (element) => {
  let origin, sideways;
  const start = ({ touches: [touch] }) => {
    origin = { x: touch.clientX, y: touch.clientY };
    sideways = null;
  };
  // Once the first move is let through, the later ones cannot be cancelled.
  const move = (event) => {
    const [{ clientX, clientY }, secondFinger] = event.touches;
    sideways ??= !secondFinger && Math.abs(clientX - origin.x) > Math.abs(clientY - origin.y);
    if (sideways && event.cancelable) event.preventDefault();
  };
  element.addEventListener("touchstart", start, { passive: true });
  element.addEventListener("touchmove", move, { passive: false });
  return () => {
    element.removeEventListener("touchstart", start);
    element.removeEventListener("touchmove", move);
  };
};
