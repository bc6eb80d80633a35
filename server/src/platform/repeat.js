/** Runs `task` now and then `intervalMs` after each run ends. Returns a function that stops it. */
export const repeat = (log, name, intervalMs, task) => {
  let stopped = false;
  let timer;
  let running;
  const run = () => {
    running = (async () => task())()
      .catch((err) => log.error({ err }, `${name} failed`))
      .then(() => {
        if (!stopped) timer = setTimeout(run, intervalMs);
      });
  };
  run();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
};
