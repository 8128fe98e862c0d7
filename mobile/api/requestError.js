// What a proxy answers while the backend behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed call: `code` is the server's, or "unreachable" when our backend did not answer, or "cancelled". */
export class RequestError extends Error {
  constructor({ code, message, status = null, retryAfterS = null }) {
    super(message);
    this.name = "RequestError";
    Object.assign(this, { code, status, retryAfterS, isUnreachable: code === "unreachable" });
  }
}

const refusalIn = body => {
  try {
    const isBinary = body instanceof ArrayBuffer || ArrayBuffer.isView(body);
    return (isBinary ? JSON.parse(new TextDecoder().decode(body)) : body)?.error;
  } catch {
    return undefined;
  }
};

/** Turns an axios failure into a RequestError. */
export const toRequestError = ({ code, message, response }) => {
  if (code === "ERR_CANCELED") return new RequestError({ code: "cancelled", message });
  const status = response?.status;
  const refusal = refusalIn(response?.data);
  // A reply that fails despite a good status was cut off on the way.
  const isUnreachable = !status || status < 300 || GATEWAY_STATUSES.includes(status);
  return new RequestError({
    code: refusal?.code ?? (isUnreachable ? "unreachable" : "unexpected_reply"),
    message: refusal?.message ?? message,
    status,
    retryAfterS: Number(response?.headers?.["retry-after"]) || null,
  });
};
