// Animations and caches leave timers that would fire after the environment has gone.
const pending = new Set();
for (const name of ["setTimeout", "setInterval"]) {
  const real = global[name];
  const tracked = (...args) => {
    const timer = real(...args);
    pending.add(timer);
    return timer;
  };
  global[name] = Object.assign(tracked, real);
}
afterAll(() => pending.forEach(clearTimeout));
