export default {
  waiting: "{{span}} waiting",
  windowOpen: "Open · {{span}} left",
  windowClosed: "Window closed",
};
