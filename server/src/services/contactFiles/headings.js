import { fold } from "#core/searchText";

const PHONE = "(tele)?phone|tel|telefon[eo]?|telefoon";
const MOBILE = "mobile?|cell|whatsapp|celular|movil|handy|portable|telemovel";
const NUMBER = "(number|nummer|num|no|nr|value)?";
const OWNER = "(contact|customer|client|primary|main|default|other|home|work|business)?";

/** Headings as they read without case, accents, digits, punctuation or a closing (hint). */
const SPELLINGS = Object.entries({
  id: "id",
  name: `${OWNER}(full|display)?name|contact|customer|client|nome|nombre|nom|naam`,
  firstName: "(first|given|fore)name|first|vorname|prenom|voornaam",
  middleName: "(middle|additional)name",
  lastName: "(last|family|sur)name|last|nachname|nomdefamille|apellidos?|sobrenome|achternaam",
  company: "(company|organi[sz]ation)(name)?",
  mobile: `${OWNER}((${MOBILE})(${PHONE})?|(${PHONE})(${MOBILE}))${NUMBER}`,
  phone: `${OWNER}(${PHONE})${NUMBER}${OWNER}|${OWNER}number|msisdn|numero(detelephone)?`,
  email: `${OWNER}e?mail(address|adresse|value|id)?${OWNER}|courriel|correo(electronico)?`,
  tags: "tags?|labels?|groups?|groupmembership|categor(y|ies)",
  notes: "notes?|comments?|remarks?|notizen|notas",
  optedOut: "(marketing)?opt(ed)?out|unsubscribed?|donot(contact|message)",
  optedIn: "(marketing)?(opt(ed)?in|consent)|subscribed|accepts(sms|whatsapp)?marketing",
  emailUnverified: "emailunverified",
}).map(([field, spellings]) => [field, new RegExp(`^(${spellings})$`)]);

const fieldOf = (heading) => {
  // A data cell such as "tel 0123" or an address is no heading.
  if (/@|\d{4}/.test(heading)) return undefined;
  const letters = fold(heading).replace(/\(.*\)$|\P{L}/gu, "");
  return SPELLINGS.find(([, spelling]) => spelling.test(letters))?.[0];
};

/**
 * A row read as the header: each field's `columns`, the headings that are `ignored`, and a `score`
 * that is zero unless it has a column for a phone number or an email address.
 */
export const readHeader = (cells) => {
  const columns = {};
  const ignored = [];
  cells.forEach((cell, index) => {
    const heading = cell.trim();
    const field = heading.length <= 60 && fieldOf(heading);
    if (field) (columns[field] ??= []).push(index);
    else if (heading) ignored.push(heading);
  });
  const usable = columns.mobile || columns.phone || columns.email;
  return { columns, ignored, width: cells.length, score: usable ? Object.keys(columns).length : 0 };
};
