const TIMEOUT_MS = 15_000;
// 16 MB over a slow mobile link.
const UPLOAD_TIMEOUT_MS = 600_000;

const asJson = (token, fields) => ({
  headers: { "content-type": "application/json" },
  body: JSON.stringify({ ...fields, token }),
  signal: AbortSignal.timeout(TIMEOUT_MS),
});

const asUpload = (token, file) => {
  const body = new FormData();
  body.append("file", file);
  return {
    headers: { "x-visitor-token": token },
    body,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  };
};

/** Posts fields or a File to the widget's routes. Gives the answer, or `{ error, mayPass }`. */
export const widgetApi = (server, businessId, tokenNow) => async (path, content) => {
  try {
    const response = await fetch(`${server}/api/v1/widget/${businessId}/${path}`, {
      method: "POST",
      ...(content instanceof File ? asUpload : asJson)(tokenNow(), content),
    });
    // A proxy that refuses an upload answers with a page of its own.
    if (response.status === 413) return { error: "This is too large to send." };
    const answer = await response.json();
    if (response.ok) return answer;
    return {
      error: answer.error.message.replace(/^\w+: /, ""),
      mayPass: response.status === 429 || response.status >= 500,
    };
  } catch {
    return { error: "No connection.", mayPass: true };
  }
};
