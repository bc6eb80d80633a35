import { Refusal } from "#core/refusal";
import { t } from "../i18n";

/** A call that got no verdict: no network, a time-out or a server fault. It may be repeated. */
export class Unreachable extends Error {
  constructor() {
    super(t("common.unreachable"));
    this.name = "Unreachable";
  }
}

/** Axios's errors carry the request's body and token, so they go no further than here. */
export const toApiError = ({ response }) => {
  const { code, message, details } = response?.data?.error ?? {};
  if (response?.status === 413 && !code)
    return new Refusal(413, "too_large", t("common.unexpected"));
  return code && response.status < 500
    ? new Refusal(response.status, code, message, details)
    : new Unreachable();
};

/** Words for the person, whatever was thrown. */
export const describeError = (error) =>
  error instanceof Refusal || error instanceof Unreachable ? error.message : t("common.unexpected");
