/**
 * Lets concurrent callers share one commit. While `commit(key, items)` runs for a key, later
 * items for it wait and go together. If a shared commit fails, each caller's items are tried
 * alone, so that one caller's bad item costs nobody else.
 */
export const groupCommit = (commit, { mostItems, isOutage }) => {
  const lines = new Map();

  const settle = async (key, callers) => {
    try {
      await commit(
        key,
        callers.flatMap(({ items }) => items),
      );
      for (const { resolve } of callers) resolve();
    } catch (error) {
      if (callers.length === 1 || isOutage(error)) callers.forEach(({ reject }) => reject(error));
      else for (const caller of callers) await settle(key, [caller]);
    }
  };

  const drain = async (key, line) => {
    while (line.length > 0) {
      let size = 0;
      const overflow = line.findIndex(({ items }) => (size += items.length) > mostItems);
      await settle(key, line.splice(0, overflow < 0 ? line.length : Math.max(overflow, 1)));
    }
    lines.delete(key);
  };

  return (key, items) =>
    new Promise((resolve, reject) => {
      const caller = { items, resolve, reject };
      if (lines.has(key)) return void lines.get(key).push(caller);
      lines.set(key, [caller]);
      drain(key, lines.get(key));
    });
};
