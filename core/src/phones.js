import { parsePhoneNumberFromString } from "libphonenumber-js";

// Address books wrap numbers in invisible direction marks, and spreadsheets lead with a quote.
const DECORATION = /\p{Cf}|^'|^tel:/giu;
// Mexican mobiles lost their leading 1 in 2019, but WhatsApp and old address books keep it.
const OLD_MEXICAN_MOBILE = /^\+521(\d{10})$/;

const read = (text, defaultCountry) => {
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!phone || phone.ext) return undefined;
  return parsePhoneNumberFromString(phone.number.replace(OLD_MEXICAN_MOBILE, "+52$1"));
};

/**
 * The stored form (E.164) of a number however it was typed, or null. `country` is where a national
 * number is dialled from. A number needs only a possible length, as new ranges open all the time.
 */
export const storedPhone = (typed, country) => {
  const text = typed.normalize("NFKC").replace(DECORATION, "").trim().replace(/^\(\+/, "+(");
  const dialled = read(text, country) ?? read(text.replace(/^00/, "+"));
  if (dialled?.isValid()) return dialled.number;
  // Spreadsheets drop the plus. That is only assumed where it gives a number in use.
  const withPlus = read(`+${text.replace(/^00/, "")}`);
  if (withPlus?.isValid() && !dialled?.isPossible()) return withPlus.number;
  return dialled?.isPossible() ? dialled.number : null;
};

/** The country of a stored number, such as the business's own. */
export const countryOf = (phone) => (phone ? read(phone)?.getPossibleCountries()[0] : undefined);

export const readablePhone = (phone) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
