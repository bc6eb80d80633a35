import { lazy } from "react";

/** The exports of a part that the web app's first download does without. */
export const loadPart = async (part) => (await import("./parts")).PARTS[part]();

/** The component that `part` exports as `name`. It needs a Suspense above it. */
export const lazyComponent = (part, name) =>
  lazy(async () => ({ default: (await loadPart(part))[name] }));
