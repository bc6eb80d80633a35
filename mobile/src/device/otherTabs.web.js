export const onOtherTabWrite = (listener) => {
  // The stored value rather than the event's, so that tabs that wrote at once end up agreeing.
  const heard = ({ key }) => key && listener(key, localStorage.getItem(key));
  addEventListener("storage", heard);
  return () => removeEventListener("storage", heard);
};

// Plain HTTP has no locks. Work is then done twice, which a client id makes harmless.
export const inOneTab = (name, work) => navigator.locks?.request(name, work) ?? work();
