/** On a keyboard, Escape is the way back. */
export const onBackPress = (handler) => {
  const listener = ({ key }) => key === "Escape" && handler();
  // Captured, because text fields stop their key events.
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
};
