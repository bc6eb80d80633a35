// Well-formed requests made up from the OpenAPI document, each with one place to spoil.

const choicesIn = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(choicesIn) ?? [schema];

/** The required parts of `schema`. `valueFor(name, schema)` gives each text. */
export const wellFormed = (schema, valueFor, name) => {
  const [first] = choicesIn(schema);
  if ("const" in first) return first.const;
  if (first.enum) return first.enum[0];
  if (first.type === "boolean") return true;
  if (["integer", "number"].includes(first.type)) return Math.max(1, first.minimum ?? 1);
  if (first.type === "array") {
    return Array.from({ length: first.minItems ?? 1 }, () =>
      wellFormed(first.items, valueFor, name),
    );
  }
  if (first.type !== "object") return valueFor(name, first);
  // A message needs no body by its schema, but is refused without.
  const wanted = ([key]) => first.required?.includes(key) || key === "body";
  const parts = Object.entries(first.properties ?? {}).filter(wanted);
  return Object.fromEntries(parts.map(([key, part]) => [key, wellFormed(part, valueFor, key)]));
};

/** `{ path, schema, around(part) }` for each place in `whole`. `around` builds the rest afresh. */
export const placesIn = (whole, valueFor, name) => [
  { path: [], schema: choicesIn(whole)[0], around: (part) => part },
  ...choicesIn(whole).flatMap((schema) => {
    const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
    return Object.entries(inner).flatMap(([key, part]) =>
      placesIn(part, valueFor, schema.items ? name : key).map((place) => ({
        ...place,
        path: [key, ...place.path],
        around: (odd) =>
          Object.assign(wellFormed(schema, valueFor, name), { [key]: place.around(odd) }),
      })),
    );
  }),
];

/** A value just past each limit that `schema` states. */
export const pastLimitsOf = ({ maxLength, maxItems, maximum, items }, valueFor) =>
  [
    maxLength && "x".repeat(maxLength + 1),
    maxItems && Array.from({ length: maxItems + 1 }, () => wellFormed(items, valueFor)),
    maximum && maximum + 1,
  ].filter(Boolean);

const parametersIn = (parameters, where) => {
  const own = parameters.filter((parameter) => parameter.in === where);
  return {
    type: "object",
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
};

/** Each route's `method`, `address`, and the `schema` of its `{ query, body }`. */
export const routesIn = ({ paths }) =>
  Object.entries(paths).flatMap(([address, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
      const body = requestBody?.content["application/json"]?.schema;
      const properties = { query: parametersIn(parameters, "query"), ...(body && { body }) };
      const schema = { type: "object", properties, required: ["query"] };
      return { method: method.toUpperCase(), address, schema };
    }),
  );
