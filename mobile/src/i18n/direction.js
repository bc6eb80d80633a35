// Text takes its direction from its first letter, so an Arabic name would turn an English sentence.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const [LEFT_TO_RIGHT_MARK, ISOLATE, END_ISOLATE] = ["\u200e", "\u2068", "\u2069"];

/** A value for an English sentence, which keeps its own direction and leaves the sentence's alone. */
export const isolate = (value) =>
  RIGHT_TO_LEFT.test(value) ? LEFT_TO_RIGHT_MARK + ISOLATE + value + END_ISOLATE : value;

/** An English sentence from the server, whatever name it starts with. */
export const leftToRight = (sentence) =>
  RIGHT_TO_LEFT.test(sentence) ? LEFT_TO_RIGHT_MARK + sentence : sentence;
