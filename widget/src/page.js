const CHECK_MS = 1000;

export const currentPage = () => ({
  url: location.origin + location.pathname,
  title: document.title.slice(0, 200),
});

/** Polls, because single-page sites navigate without an event that every browser has. */
export const watchPage = (onChange) => {
  let last = JSON.stringify(currentPage());
  setInterval(() => {
    const now = JSON.stringify(currentPage());
    if (now !== last) onChange();
    last = now;
  }, CHECK_MS);
};
