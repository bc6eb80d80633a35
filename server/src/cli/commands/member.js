import { text } from "node:stream/consumers";
import { Option } from "commander";
import { newPassword } from "#core/schemas/auth";
import { email, words } from "#core/schemas/common";
import { createResetLink } from "../../services/passwordResets.js";
import * as team from "../../services/team.js";
import { businessOption, checkedBy, given } from "../options.js";
import { perform } from "../perform.js";

const roleOption = () =>
  new Option("--role <role>", "what they may do").choices(["admin", "agent"]);

const nameOption = () =>
  new Option("--name <name>", "as teammates see it").argParser(
    checkedBy(words(100, "Give a name.")),
  );

const readPassword = async () =>
  checkedBy(newPassword)((await text(process.stdin)).replace(/\r?\n$/, ""));

const describeLink = ({ passwordLink }) =>
  `Send them this link to set a password. It works once:\n${passwordLink}`;

const describe = ({ id, displayName, email, role, passwordLink }) =>
  [`${id}  ${displayName}  ${email}  ${role}`]
    .concat(passwordLink ? describeLink({ passwordLink }) : [])
    .join("\n");

export const operations = {
  createResetLink,
  addMember: team.addMember,
  removeMember: team.removeMember,
  setMember: (app, { changes, ...who }) => team.changeMember(app, who, changes),
  listMembers: async (app, { businessId }) =>
    team.listTeam(app, (await team.requireBusiness(app.db, businessId)).id),
};

export const register = (program) => {
  const member = program.command("member").description("add, change, list and remove team members");
  const aboutOne = (name, description) =>
    member
      .command(name)
      .description(description)
      .addOption(businessOption())
      .requiredOption("--email <address>", "their sign-in", checkedBy(email));

  aboutOne("add", "add someone to a business")
    .addOption(nameOption().makeOptionMandatory())
    .addOption(roleOption().makeOptionMandatory())
    .option("--password-stdin", "read a new account's password instead of printing a link")
    .action(async ({ business: businessId, passwordStdin, ...fields }, command) => {
      const password = passwordStdin ? await readPassword() : undefined;
      await perform(command, team.addMember, { ...fields, businessId, password }, describe);
    });

  aboutOne("set", "change a member's name or role")
    .addOption(nameOption())
    .addOption(roleOption())
    .action(({ business: businessId, email, name, role }, command) => {
      const changes = given({ displayName: name, role });
      if (Object.keys(changes).length === 0) throw new Error("Give --name or --role.");
      return perform(command, operations.setMember, { businessId, email, changes }, describe);
    });

  aboutOne("remove", "remove a member and unassign their chats").action(
    ({ business: businessId, email }, command) =>
      perform(command, team.removeMember, { businessId, email }, () => `Removed ${email}.`),
  );

  member
    .command("reset-password")
    .description("print a link at which someone sets a new password")
    .requiredOption("--email <address>", "their sign-in", checkedBy(email))
    .action((who, command) => perform(command, createResetLink, who, describeLink));

  member
    .command("list")
    .description("list a business's members")
    .addOption(businessOption())
    .action(({ business: businessId }, command) =>
      perform(
        command,
        operations.listMembers,
        { businessId },
        (all) => all.map(describe).join("\n") || "No members yet.",
      ),
    );
};
