/** A phone gives a swipe to the row alone. Only a browser must be told. */
export const keepSwipeFromPage = () => undefined;
