/** A call that was turned down, in words for the person who made it. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.name = "Refusal";
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const badInput = (message, details) => new Refusal(400, "bad_input", message, details);

export const unauthorized = (code, message) => new Refusal(401, code, message);

export const forbidden = (message) => new Refusal(403, "forbidden", message);

export const notFound = (thing) => new Refusal(404, "not_found", `That ${thing} was not found.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooLarge = (message) => new Refusal(413, "too_large", message);

export const tooFast = (message) => new Refusal(429, "too_fast", message);
