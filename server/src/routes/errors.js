import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { badInput, Refusal, tooFast, tooLarge } from "#core/refusal";
import { isDiskFull, isOutage } from "../db/errors.js";

const describeIssue = ({ instancePath, message }) => {
  const field = instancePath.slice(1).replaceAll("/", ".");
  return field ? `${field}: ${message}` : message;
};

/** Any error as something safe and useful to answer with. */
export const toRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error))
    return badInput(describeIssue(error.validation[0]));
  if (error.statusCode === 413) return tooLarge("That request is too large.");
  if (error.statusCode === 429) return tooFast("Too many requests. Try again in a moment.");
  if (error.statusCode >= 400 && error.statusCode < 500) return badInput(error.message);
  if (isDiskFull(error)) return new Refusal(503, "disk_full", "The server's disk is full.");
  if (isOutage(error))
    return new Refusal(503, "unavailable", "The server is busy. Try again shortly.");
  return new Refusal(500, "internal", "Something went wrong on the server.");
};

export const answerError = (error, request, reply) => {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500)
    request.log.error(
      { err: error, route: request.routeOptions.url, answer: message },
      "request failed",
    );
  return reply.code(status).type("application/json").send({ error: { code, message, details } });
};
