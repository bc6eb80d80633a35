/** A send that failed, in words for the agent. `retryable` promises that nothing went out. */
export class DeliveryError extends Error {
  constructor(message, { code, retryable = false, backOffFactor, brokenChannel }) {
    super(message);
    Object.assign(this, { code, retryable, backOffFactor, brokenChannel });
  }
}
