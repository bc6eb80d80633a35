// The Inbox's list, as a finger uses it.
const STEPS = 6;

export const tab = (page, name) => page.getByRole("tab", { name, exact: true });

export const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

export const topOf = async (locator) => (await locator.boundingBox()).y;

/** Puts a finger down on `locator`, `across` of the way over it, until `lift` is called. */
export const touch = async (locator, across = 0.5) => {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const point = { x: box.x + box.width * across, y: box.y + box.height / 2 };
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", [point]);
  return {
    move: async (right, down = 0) => {
      for (let step = 0; step < STEPS; step++) {
        point.x += right / STEPS;
        point.y += down / STEPS;
        await send("touchMove", [point]);
      }
    },
    lift: () => send("touchEnd", []),
  };
};

export const swipe = async (locator, distance) => {
  const finger = await touch(locator, distance > 0 ? 0.1 : 0.95);
  await finger.move(distance);
  await finger.lift();
};

/** Holds a row until selecting has begun. */
export const longPress = async (locator) => {
  const finger = await touch(locator);
  await locator.page().getByText("1 selected").waitFor();
  await finger.lift();
};

/** The addresses of the lists that the page asks for from now on. */
export const listRequests = (page) => {
  const urls = [];
  page.on(
    "request",
    (request) => /\/conversations\?/.test(request.url()) && urls.push(request.url()),
  );
  return urls;
};

// Runs in the page. React tells this hook of each commit, in a production build too. A row that
// renders gives its SwipeableRow new props.
const recordRowRenders = () => {
  const known = new WeakSet();
  const visit = (first) => {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const props = fiber.memoizedProps;
      if (!props?.swipes) visit(fiber.child);
      else if (!known.has(props)) {
        known.add(props);
        globalThis.rowsRendered.add(fiber.return.memoizedProps.conversation.contact.name);
      }
    }
  };
  globalThis.rowsRendered = new Set();
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
};

/** Reloads the page. What it returns gives the names in the rows rendered since its last call. */
export const watchRowRenders = async (page) => {
  await page.addInitScript(recordRowRenders);
  await page.reload();
  return () =>
    page.evaluate(() => {
      const names = [...globalThis.rowsRendered];
      globalThis.rowsRendered.clear();
      return names;
    });
};
