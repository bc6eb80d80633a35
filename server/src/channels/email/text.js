import { compile } from "html-to-text";
import planer from "planer";
import { shorten } from "#core/text";
import { withinMs } from "../../platform/timeLimit.js";

// A thread page holds many bodies; the rest stays one tap away.
const LONGEST_BODY = 20_000;
// planer silently drops what follows its thousandth line.
const MOST_FOLDED_LINES = 1000;
const FORWARD = /^(fwd?|wg|tr|rv|enc):/i;

const asWritten = { uppercase: false };
const convertHtml = compile({
  wordwrap: false,
  // By default it cuts long HTML short.
  limits: { maxInputLength: Infinity },
  formatters: {
    // Otherwise the cells "2" and "15" would read "215".
    cell: (element, walk, builder) => {
      walk(element.children, builder);
      builder.addInline(" ");
    },
  },
  selectors: [
    { selector: "img", format: "skip" },
    { selector: "a", options: { hideLinkHrefIfSameAsText: true, linkBrackets: ["<", ">"] } },
    { selector: "tr", format: "block" },
    ...["td", "th"].map((selector) => ({ selector, format: "cell" })),
    ...["h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({ selector, options: asWritten })),
  ],
});

/** Null if it takes too long, or is nested too deeply. */
export const textOfHtml = (html) => {
  try {
    return withinMs(2000, () => convertHtml(html));
  } catch {
    return null;
  }
};

const withoutQuotes = (text) => {
  try {
    return withinMs(250, () => planer.extractFromPlain(text)).trim();
  } catch {
    // Crafted text can keep planer's patterns busy for minutes. Unfolded, it loses nothing.
    return text;
  }
};

/** The words that the sender added, without the history that they quoted. */
export const foldedText = (fullText, subject) => {
  const foldable = !FORWARD.test(subject) && fullText.split("\n").length < MOST_FOLDED_LINES;
  return shorten((foldable && withoutQuotes(fullText)) || fullText, LONGEST_BODY);
};
