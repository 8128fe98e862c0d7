import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

/**
 * A web server on the loopback address for `files`, a map of paths to bytes, with ETags and ranges.
 * Each entry of `faults` answers one request in its place; it gets the response and a way to send part of the file.
 */
export const startFileServer = async files => {
  const requests = [];
  const faults = [];
  const server = createServer((request, response) => {
    requests.push(request.headers);
    const bytes = files[request.url];
    if (!bytes) return response.writeHead(404).end();
    const etag = `"${createHash("sha1").update(bytes).digest("hex")}"`;
    const from = request.headers["if-range"] === etag ? Number(/\d+/.exec(request.headers.range)) : 0;
    const send = (count = bytes.length) => {
      const range = from > 0 ? { "content-range": `bytes ${from}-${bytes.length - 1}/${bytes.length}` } : {};
      response.writeHead(from > 0 ? 206 : 200, { etag, "content-length": bytes.length - from, ...range });
      response.write(bytes.subarray(from, from + count));
    };
    if (faults.length > 0) return faults.shift()(response, send);
    send();
    response.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => {
    server.closeAllConnections();
    server.close();
  };
  return { url: `http://127.0.0.1:${server.address().port}`, requests, faults, stop };
};
