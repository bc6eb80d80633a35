import { PALETTES } from "./palettes";

/** Themes what the browser draws. `public/theme.js` repeats this before the next first paint. */
export const themeSurroundings = (choice, colors) => {
  const style = `color-scheme: ${choice === "system" ? "light dark" : choice};
    background: light-dark(${PALETTES.light.page}, ${PALETTES.dark.page})`;
  document.documentElement.style.cssText = style;
  localStorage.setItem("page-style", style);
  for (const meta of document.querySelectorAll("meta[name=theme-color]")) {
    meta.content = colors.page;
  }
};
