import * as z from "zod";
import { connectWhatsapp } from "../../services/whatsappSetup.js";
import { businessOption, checkedBy, readSecret } from "../options.js";
import { perform } from "../perform.js";

const metaId = checkedBy(z.string().regex(/^[\w-]{1,100}$/, "Give the id that Meta shows."));

const internationalNumber = checkedBy(
  z
    .string()
    .transform((text) => text.replace(/[\s()-]/g, ""))
    .pipe(z.e164("Give the number with + and its country code.")),
);

const describe = ({ number, webhookUrl, verifyToken, problem }) =>
  [
    problem
      ? `Saved ${number}, but WhatsApp could not confirm it. ${problem}`
      : `Connected ${number}.`,
    'Give these to your Meta app, and subscribe it to the field "messages":',
    `  Webhook URL:   ${webhookUrl}`,
    `  Verify token:  ${verifyToken}`,
  ].join("\n");

export const operations = { connectWhatsapp };

export const register = (program) =>
  program
    .command("whatsapp")
    .description("connect a WhatsApp number")
    .command("connect")
    .description("connect a number, with secrets from WHATSAPP_TOKEN and WHATSAPP_APP_SECRET")
    .addOption(businessOption())
    .requiredOption("--account-id <id>", "the WhatsApp Business account's id", metaId)
    .requiredOption("--phone-number-id <id>", "Meta's id for the number", metaId)
    .requiredOption("--number <number>", "as customers dial it, with +", internationalNumber)
    .action(async ({ business: businessId, ...fields }, command) => {
      const token = await readSecret("WHATSAPP_TOKEN", "Access token:");
      const appSecret = await readSecret("WHATSAPP_APP_SECRET", "App secret:");
      await perform(
        command,
        connectWhatsapp,
        { ...fields, businessId, token, appSecret },
        describe,
      );
    });
