import { embedSnippet, enquiryAddress } from "../../channels/web/embed.js";
import { siteOrigin } from "../../channels/web/schemas.js";
import { requireBusiness } from "../../services/team.js";
import { allowedOrigins, setAllowedOrigins } from "../../services/widgetSites.js";
import { businessOption, checkedBy } from "../options.js";
import { perform } from "../perform.js";

const addOrigin = (text, origins = []) => [...origins, checkedBy(siteOrigin)(text)];

const describe = ({ snippet, formAction, origins }) =>
  [
    `Add this to every page of the website:\n${snippet}`,
    `An enquiry form posts name, email, subject and message to:\n${formAction}`,
    origins.length > 0
      ? `Allowed sites:\n${origins.join("\n")}`
      : "No site may show the chat yet. Add one with --allow https://www.example.com",
  ].join("\n\n");

export const operations = {
  setUpWidget: async (app, { businessId, allow = [], remove = [] }) => {
    await requireBusiness(app.db, businessId);
    const wanted = new Set([...(await allowedOrigins(app, businessId)), ...allow]);
    const origins = [...wanted].filter((origin) => !remove.includes(origin));
    if (allow.length + remove.length > 0) await setAllowedOrigins(app, businessId, origins);
    const { publicUrl } = app.config;
    return {
      snippet: embedSnippet(publicUrl, businessId),
      formAction: enquiryAddress(publicUrl, businessId),
      origins,
    };
  },
};

export const register = (program) =>
  program
    .command("widget")
    .description("print the website chat's embed snippet, and choose the sites that may show it")
    .addOption(businessOption())
    .option("--allow <origins...>", "sites to allow, such as https://www.example.com", addOrigin)
    .option("--remove <origins...>", "sites to allow no longer", addOrigin)
    .action(({ business: businessId, allow, remove }, command) =>
      perform(command, operations.setUpWidget, { businessId, allow, remove }, describe),
    );
