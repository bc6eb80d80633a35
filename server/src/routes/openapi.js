import { jsonSchemaTransform } from "fastify-type-provider-zod";

const text = { type: "string" };

const REFUSAL = {
  type: "object",
  required: ["error"],
  properties: {
    error: {
      type: "object",
      required: ["code", "message"],
      properties: { code: text, message: text, details: { type: "object" } },
    },
  },
};

const RESPONSES = {
  200: { description: "Done" },
  default: {
    description: "Refused",
    content: { "application/json": { schema: { $ref: "#/components/schemas/Refusal" } } },
  },
};

/** Grouped by the first word of the path after its prefixes. */
const tagOf = (url) => url.replace(/^\/api\/v1(\/businesses\/:businessId)?/, "").split("/")[1];

/** The options that make the OpenAPI document from the routes' zod schemas and roles. */
export const OPENAPI = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Team Inbox", version: "1" },
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      schemas: { Refusal: REFUSAL },
    },
  },
  transform: (document) => {
    const { url, schema } = jsonSchemaTransform(document);
    const role = document.route.config?.role;
    return { url, schema: { ...schema, tags: [tagOf(url)], ...(role && { "x-role": role }) } };
  },
  transformObject: ({ openapiObject }) => {
    for (const operation of Object.values(openapiObject.paths).flatMap(Object.values)) {
      operation.responses = RESPONSES;
    }
    return openapiObject;
  },
};
