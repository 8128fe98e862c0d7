import { once } from "node:events";
import { createServer } from "node:http";

/**
 * A stand-in for a feed or a weather source, on the loopback address. `replies[path]` is a body to send as JSON, a
 * status, or a function that gets the response; other paths are 404. `requests` collects the URLs asked for.
 */
export const startSourceServer = async (replies = {}) => {
  const requests = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, "http://127.0.0.1");
    const reply = replies[url.pathname] ?? 404;
    requests.push(url);
    if (typeof reply === "function") reply(response);
    else if (typeof reply === "number") response.writeHead(reply).end();
    else response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => new Promise(resolve => server.close(resolve).closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, replies, requests, stop };
};
