export default {
  title: "Businesses",
  open: "Switch business",
  longestWait: "Longest wait {{span}}",
  waiting: "{{count}} waiting · longest {{span}}",
  nothingWaiting: "Nothing waiting",
};
