import { OUTCOME_UNKNOWN } from "#core/messages";
import { DeliveryError } from "../../channels/DeliveryError.js";
import { isOutage } from "../../db/errors.js";

export const unknownOutcome = () =>
  new DeliveryError("We could not confirm that this was sent. Retry only if it has not arrived.", {
    code: OUTCOME_UNKNOWN,
  });

/** Whatever a channel's `send` threw, as a DeliveryError. */
export const asSendFailure = (app, err) => {
  if (err instanceof DeliveryError) return err;
  // Channels word their own network's failures, so this is our storage, read before the send.
  if (isOutage(err)) {
    return new DeliveryError("The server could not reach its storage.", {
      code: "storage_unavailable",
      retryable: true,
    });
  }
  app.log.error({ err }, "a channel failed unexpectedly");
  return unknownOutcome();
};
