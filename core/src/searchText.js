// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ς: "σ",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji style selectors.
const ACCENT = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|[\uFE00-\uFE0F]/g;
// Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces.
const UNSPACED = "\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF";
const WORD = new RegExp(`([${UNSPACED}]+)|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+`, "gu");
const LONGEST_TOKEN = 40;

/** Text without case or accents, as it is compared in a search. */
export const fold = (text) =>
  text
    .normalize("NFKD")
    .replace(ACCENT, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);

const pairsOf = (run) => Array.from(run, (_, index) => run.slice(index, index + 2));

/** The distinct words of a text. A search word matches any of them that it begins. */
export const searchTokens = (text) => {
  const tokens = new Set();
  for (const [word, unspacedRun] of fold(text).matchAll(WORD)) {
    if (unspacedRun) pairsOf(unspacedRun).forEach((pair) => tokens.add(pair));
    else if (word.length <= LONGEST_TOKEN) tokens.add(word);
    else tokens.add(Array.from(word).slice(0, LONGEST_TOKEN).join(""));
  }
  return [...tokens];
};

/** What a contact is found by. */
export const contactSearchText = ({ name, phone, email }) =>
  fold([name, phone?.replace("+", ""), email].filter(Boolean).join(" "));

/** Pieces that must all occur in a contact's search text. A typed phone number is one piece. */
export const contactSearchTerms = (query) => {
  const folded = fold(query).trim();
  if (!/^[\d\s+()./-]*\d[\d\s+()./-]*$/.test(folded)) return folded.split(/\s+/).filter(Boolean);
  const digits = folded.replace("(0)", "").replace(/\D/g, "");
  // Leading zeros are a dialling prefix, which the stored international form lacks.
  return [digits.length > 4 ? digits.replace(/^0{1,2}/, "") : digits];
};

/** `[start, end]` offsets in `text` of what the query matches, in order and not overlapping. */
export const matchRanges = (text, query) => {
  const offsets = [];
  let folded = "";
  for (const { 0: character, index } of text.matchAll(/\P{M}\p{M}*/gsu)) {
    const piece = fold(character);
    folded += piece;
    for (let unit = 0; unit < piece.length; unit++) offsets.push([index, index + character.length]);
  }
  const tokens = searchTokens(query).sort((a, b) => b.length - a.length);
  if (tokens.length === 0) return [];
  const ranges = [];
  for (const hit of folded.matchAll(new RegExp(`(?=(${tokens.join("|")}))`, "gu"))) {
    const [start] = offsets[hit.index];
    const [, end] = offsets[hit.index + hit[1].length - 1];
    const previous = ranges.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else ranges.push([start, end]);
  }
  return ranges;
};
