/** Values kept in the browser. Where storage is blocked, the chat lasts as long as the page. */
export const storedIn = (area, businessId) => {
  const keyOf = (name) => `team-inbox:${businessId}:${name}`;
  return {
    read: (name) => {
      try {
        return JSON.parse(window[area].getItem(keyOf(name))) ?? undefined;
      } catch {
        return undefined;
      }
    },
    write: (name, value) => {
      try {
        window[area].setItem(keyOf(name), JSON.stringify(value));
      } catch {
        // Blocked or full.
      }
    },
  };
};
