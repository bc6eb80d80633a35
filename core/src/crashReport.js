// An error's words can quote a customer, so a report is rebuilt from the parts that cannot.

// Sentry reads each line of an error's words as a possible frame. Real ones are in our bundles.
const BUNDLE = /(-[0-9a-f]{32}\.js|\.(js)?bundle)$/;

const isOurs = ({ filename, lineno }) => BUNDLE.test(filename) && lineno !== undefined;

// The fixed phrases of the commonest faults in JavaScript and React. Only the phrase is kept.
const STOCK_PHRASE = new RegExp(
  [
    "Cannot (read|set) propert(y|ies)",
    "Cannot (convert|destructure)",
    "(undefined|null) is not an object",
    "is not (a function|a constructor|iterable|defined)",
    "doesn't exist",
    "Invalid (time value|time zone|array length)",
    "Maximum (call stack size|update depth) exceeded",
    "Rendered (more|fewer) hooks",
    "Too many re-renders",
    "Minified React error #\\d{1,3}",
    "JSON Parse error|is not valid JSON",
  ].join("|"),
);

const withoutWords = ({ type, value, mechanism, stacktrace }) => ({
  type: /^\w+$/.test(type) ? type : "Error",
  value: STOCK_PHRASE.exec(value)?.[0],
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.filter(isOurs) ?? [] },
});

const KEPT = [
  ...["event_id", "timestamp", "level", "platform", "sdk", "debug_meta"],
  ...["release", "dist", "environment", "tags"],
];

/** What may leave the device of a Sentry event: the kind of error, where it arose, the release. */
export const toCrashReport = (event) =>
  event.exception?.values
    ? {
        ...Object.fromEntries(KEPT.map((field) => [field, event[field]])),
        exception: { values: event.exception.values.map(withoutWords) },
      }
    : null;
