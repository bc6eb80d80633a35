export default {
  title: "Businesses",
  open: "{{business}}, switch business",
  longestWait: "Longest wait {{span}}",
  waiting: "{{count}} waiting · longest {{span}}",
  nothingWaiting: "Nothing waiting",
};
