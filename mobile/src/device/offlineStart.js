/** A phone app is on the phone already, and its store brings new builds. */
export const enableOfflineStart = () => {};
