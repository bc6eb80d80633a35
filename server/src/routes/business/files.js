import * as z from "zod";
import { itemParams as params } from "#core/schemas/common";
import { requireFile } from "../../services/files.js";
import { receiveFile } from "../receiveFile.js";
import { sendFile } from "../sendFile.js";

const querystring = z.object({ name: z.string().optional() });

export default (http, app) => {
  http.post(
    "/files",
    {
      schema: {
        summary: "Upload a file to attach",
        querystring,
        consumes: ["multipart/form-data"],
      },
    },
    (request) =>
      receiveFile(app, request, {
        businessId: request.member.businessId,
        name: request.query.name,
      }),
  );

  http.get(
    "/files/:id",
    { schema: { summary: "Download a file", params } },
    async (request, reply) =>
      sendFile(app, reply, await requireFile(app, request.member.businessId, request.params.id)),
  );
};
