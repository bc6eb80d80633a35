// A phone runs one copy of the app.

/** Calls `listener(key, value)` when another tab has changed something in async-storage. */
export const onOtherTabWrite = () => () => {};

/** Runs `work` while no other tab runs work of the same name. */
export const inOneTab = (name, work) => work();
