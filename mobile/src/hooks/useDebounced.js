import { useEffect, useState } from "react";

/** `value`, once it has stopped changing for a moment. */
export const useDebounced = (value, delayMs = 200) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, delayMs, value);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
};
