import * as z from "zod";

const HTTP_STATUSES = { 0: 401, 190: 401, 132001: 404 };

/** A refusal in the Graph API's shape. */
export class GraphError extends Error {
  constructor(code, details, subcode) {
    super(details);
    this.status = HTTP_STATUSES[code] ?? 400;
    this.body = {
      error: {
        message: `(#${code}) ${details}`,
        type: "OAuthException",
        code,
        error_subcode: subcode,
        ...(subcode ? { error_user_msg: details } : { error_data: { details } }),
      },
    };
  }
}

export const validated = (schema, given) => {
  const { data, error } = schema.safeParse(given);
  if (error) throw new GraphError(100, z.prettifyError(error));
  return data;
};
