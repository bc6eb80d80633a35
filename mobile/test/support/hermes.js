// Node has these and the phone's engine, Hermes, cannot be relied on for them.
const MISSING = [
  [Intl, "DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  [Intl.NumberFormat.prototype, "formatToParts"],
  [String.prototype, "isWellFormed", "toWellFormed"],
  [Array.prototype, "toSorted"],
];
for (const [owner, ...names] of MISSING) for (const name of names) delete owner[name];
