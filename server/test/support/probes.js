// Requests made up from the OpenAPI document, so that a new route is tried without being named.
import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { DAY, toIso } from "#core/time";

const holdsId = (schema) => JSON.stringify(schema).includes('"uuid"');

/** A value that `schema` is likely to accept: its required parts, and `id` wherever one fits. */
const sample = (schema, fill, name) => {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return sample(choices.find(holdsId) ?? choices[0], fill, name);
  if (schema.enum) return schema.enum[0];
  if ("const" in schema) return schema.const;
  if (schema.type === "array") return [sample(schema.items, fill)];
  if (schema.type === "boolean") return true;
  if (["integer", "number"].includes(schema.type)) return Math.max(1, schema.minimum ?? 1);
  if (schema.type === "object") {
    // Beside an id, what the author saw would refuse the call before the id is looked at.
    const wanted = ([key, part]) =>
      schema.required?.includes(key) ||
      key === "body" ||
      (holdsId(part) && !/^(expected|lastSeen)/.test(key));
    const parts = Object.entries(schema.properties ?? {}).filter(wanted);
    return Object.fromEntries(parts.map(([key, part]) => [key, sample(part, fill, key)]));
  }
  const byFormat = {
    uuid: name === "clientId" ? randomUUID() : fill.id,
    "date-time": toIso(Date.now() + DAY),
    email: `${fill.text}@example.com`,
    uri: `${fill.origin}/${fill.text}`,
  };
  return byFormat[schema.format] ?? fill.text;
};

const operationOf = (origin, path, method, { parameters = [], requestBody, security, ...more }) => {
  const bodySchema = requestBody?.content["application/json"]?.schema ?? { type: "object" };
  const inQuery = parameters.filter((parameter) => parameter.in === "query");
  const querySchema = {
    type: "object",
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  return {
    name: `${method} ${path}`,
    method,
    path,
    guarded: Boolean(security),
    role: more["x-role"],
    inBusiness: path.startsWith("/api/v1/businesses/"),
    namesItem: /\{(?!businessId)/.test(path),
    carriesId: holdsId([bodySchema, querySchema]),
    /** `pathId` fills the path's other parameters; `id` and `text` fill the query and body. */
    send: (api, { businessId, pathId, id = pathId, text = "probe" }) => {
      const address = path.replace("{businessId}", businessId).replace(/\{.+?\}/g, pathId);
      const query = new URLSearchParams(sample(querySchema, { id, text, origin }));
      const body = method === "GET" ? undefined : sample(bodySchema, { id, text, origin });
      return api.call(method, `${address}?${query}`, body);
    },
  };
};

/** Links in the samples lead to `origin`, so that a route which follows one stays on the test's server. */
export const operationsOf = ({ paths }, origin) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, description]) =>
      operationOf(origin, path, method.toUpperCase(), description),
    ),
  );

/** `{ table: rows }` for every table whose rows have an `id` and belong to a business. */
export const rowsOf = async (db, businessId) => {
  const { rows: tables } = await sql`
    select table_name::text as name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'business_id') and data_type = 'uuid'
    group by 1 having count(*) = 2 order by 1`.execute(db);
  const rows = {};
  for (const { name } of tables) {
    const own = db.selectFrom(name).selectAll().where("businessId", "=", businessId);
    rows[name] = await own.orderBy("id").execute();
  }
  return rows;
};
