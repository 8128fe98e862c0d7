const MAX_BYTES = 20e6;

/** The JSON in a stream of bytes, such as a file or a reply. Refuses more than 20 MB. */
export const readJson = async stream => {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    if ((size += chunk.length) > MAX_BYTES) throw new Error(`It is larger than ${MAX_BYTES / 1e6} MB.`);
    chunks.push(chunk);
  }
  return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
};

/** The JSON at an address that the operator has set. A refusal throws an error with its `status`. */
export const fetchJson = async (url, { timeoutMs, signal }) => {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(new Error(`No answer within ${timeoutMs / 1000} s.`)), timeoutMs);
  try {
    const reply = await fetch(url, { signal: AbortSignal.any([signal, stop.signal]) });
    if (!reply.ok) throw Object.assign(new Error(`It answered ${reply.status}.`), { status: reply.status });
    return await readJson(reply.body ?? []);
  } finally {
    clearTimeout(timer);
    stop.abort();
  }
};
