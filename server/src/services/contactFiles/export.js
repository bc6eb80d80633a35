import { stringify } from "csv-stringify/sync";
import { listContactsAfter } from "../../repositories/contactFiles.js";
import { requireBusiness } from "../team.js";
import { guardFormulas, joinTags } from "./cells.js";

const PAGE = 2000;

const yesOrNo = (flag) => (flag ? "yes" : "no");

// "Name" leads, because Excel takes a file that starts with "ID" for another format.
const COLUMNS = {
  name: ({ name }) => name,
  phone: ({ phone }) => phone ?? "",
  email: ({ email }) => email ?? "",
  tags: ({ tags }) => joinTags(tags),
  notes: ({ notes }) => notes,
  opted_out: ({ optedOut }) => yesOrNo(optedOut),
  email_unverified: ({ email, typedEmail }) => yesOrNo(email && email === typedEmail),
  id: ({ id }) => id,
};

const cellsOf = (contact) =>
  Object.values(COLUMNS).map((cell) => guardFormulas(cell(contact).trim()));

const DIALECT = { record_delimiter: "windows", quoted_match: /[;\t\r\n]/ };

/** `{ exported, csv }`. The byte-order mark tells Excel that the text is UTF-8. */
export const exportContacts = async (app, businessId) => {
  await requireBusiness(app.db, businessId);
  let csv = stringify([Object.keys(COLUMNS)], { ...DIALECT, bom: true });
  let exported = 0;
  let page = [];
  do {
    page = await listContactsAfter(app.db, businessId, page.at(-1)?.id, PAGE);
    csv += stringify(page.map(cellsOf), DIALECT);
    exported += page.length;
  } while (page.length === PAGE);
  return { exported, csv };
};
