import { signedIn } from "./client.js";
import { commandJson, startProcess } from "./command.js";
import { createDatabase } from "./postgres.js";
import { removeFolder, scratchFolder } from "./programs.js";
import { connectNumber } from "./webhookSender.js";
import { PASSWORD } from "./world.js";

/**
 * An empty installation as an operator has it, run through real processes. It is on a new
 * database of the PostgreSQL at `postgresUrl`, or else on the embedded one.
 */
export const newInstallation = async (postgresUrl, moreSettings) => {
  const database = postgresUrl ? await createDatabase(postgresUrl) : null;
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url, ...moreSettings };
  const servers = [];
  const run = (line, stdin) => commandJson(line.split(" "), settings, stdin);
  const addMember = (business, name, role) =>
    run(
      `member add --business ${business.id} --email ${name}@example.com --name ${name} --role ${role} --password-stdin`,
      `${PASSWORD}\n`,
    );
  return {
    settings,
    run,
    addMember,
    serve: async (overrides) => {
      const server = await startProcess("serve", { ...settings, ...overrides });
      servers.push(server);
      return { ...server, signIn: (member) => signedIn(server.url, member, PASSWORD) };
    },
    /** A business with a WhatsApp number, and its admin. */
    addTeam: async () => {
      const business = await run(
        "business add --name Harbor --timezone Europe/London --currency EUR --price 5",
      );
      await connectNumber(business.id, settings);
      return { business, admin: await addMember(business, "ana", "admin") };
    },
    remove: async () => {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await database?.drop();
      removeFolder(settings.DATA_DIR);
    },
  };
};

/** The `skip` option of a test that needs the PostgreSQL that `npm test` starts. */
export const withoutPostgres = !process.env.TEST_DATABASE_URL && "there is no PostgreSQL";

export const upload = (person, bytes, name = "file.pdf") => {
  const form = new FormData();
  form.append("file", new Blob([bytes], { type: "application/pdf" }), name);
  return person.api.call("POST", "/files", form);
};
