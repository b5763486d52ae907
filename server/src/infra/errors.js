/** A request that is turned down, with a message fit to show to a person. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }

  toJSON() {
    return { code: this.code, message: this.message };
  }
}

export const invalid = (message) => new Refusal(400, "invalid", message);
export const signedOut = (message = "Please sign in again.") =>
  new Refusal(401, "signed_out", message);
export const forbidden = (message = "You are not allowed to do that.") =>
  new Refusal(403, "forbidden", message);
export const conflict = (message) => new Refusal(409, "conflict", message);
export const tooFast = () =>
  new Refusal(
    429,
    "too_fast",
    "Too many attempts. Wait a moment and try again.",
  );

/** One answer for what is missing and what is hidden, so that neither gives the other away. */
export const notFound = () =>
  new Refusal(404, "not_found", "That does not exist, or you cannot see it.");

/** What a client is told of any error. Only a refusal's own words are shown; the rest is logged. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, "unexpected error");
  return new Refusal(
    500,
    "server_error",
    "Something went wrong on the server. Please try again.",
  );
}

/** Our own messages are whole sentences; zod's lack the field's name. */
const describeIssue = ({ path, message }) =>
  message.endsWith(".") || path.length === 0
    ? message
    : `${path.join(".")}: ${message}`;

export function parseOrRefuse(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw invalid(describeIssue(error.issues[0]));
  return data;
}
