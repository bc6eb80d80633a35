// Runs before the first paint, so that the page has the chosen theme while the app loads.
document.documentElement.style.cssText =
  localStorage.getItem("page-style") ?? "color-scheme: light dark";
