const TIMEOUT_MS = 15_000;

/** Posts to the widget's routes. Gives the answer, or `{ error, mayPass }`; it never throws. */
export const widgetApi = (server, businessId) => async (path, body) => {
  try {
    const response = await fetch(`${server}/api/v1/widget/${businessId}/${path}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.json();
    if (response.ok) return answer;
    return {
      error: answer.error.message,
      mayPass: response.status === 429 || response.status >= 500,
    };
  } catch {
    return { error: "No connection.", mayPass: true };
  }
};
