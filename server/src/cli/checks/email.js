import { listConnections } from "../../services/connections.js";
import { checkMailbox } from "../../services/email/setup.js";

export const name = "Email";

const checkOne = async (connection) => ({
  name: `${name} ${connection.settings.address}`,
  ...(await checkMailbox(connection).then(
    () => ({ status: "ok", detail: "IMAP and SMTP accept the password." }),
    (error) => ({ status: "failed", detail: error.message }),
  )),
});

export const check = async (app) => {
  const connections = await listConnections(app, "email");
  if (connections.length === 0) return [{ name, status: "ok", detail: "No mailbox is connected." }];
  return Promise.all(connections.map(checkOne));
};
