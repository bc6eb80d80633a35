// Animations, caches and retries leave timers that would outlive the tests and keep Jest's worker
// alive. Closing the app sets more of them, so none is kept once the tests are over.
const pending = new Set();
let over = false;
for (const name of ["setTimeout", "setInterval"]) {
  const real = global[name];
  const tracked = (...args) => {
    const timer = real(...args);
    if (over) clearTimeout(timer);
    else pending.add(timer);
    return timer;
  };
  global[name] = Object.assign(tracked, real);
}
afterAll(() => {
  over = true;
  pending.forEach(clearTimeout);
});
