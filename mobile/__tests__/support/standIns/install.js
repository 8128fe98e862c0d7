import http from "../../../api/http";
import { createFakeAccounts } from "./accounts";
import { refusal } from "./replies";
import { createFakeTourServer } from "./tourServer";

const ACCOUNT_TIMEOUT_MS = 10_000;

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));

const overTheWire = (data, { responseType }) => {
  if (data instanceof ArrayBuffer) return data;
  return responseType === "arraybuffer" ? new TextEncoder().encode(JSON.stringify(data)) : JSON.stringify(data);
};

const handlerIn = (routes, { method, url }) => {
  for (const [pattern, handle] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(`${method.toUpperCase()} ${url}`);
    if (match) return request => handle({ ...request, ...match.groups });
  }
  return null;
};

/**
 * Puts fresh stand-ins in the backend's place, beneath the app's own `api/` functions, until `remove()`.
 * `accounts` and `tourServer` are their switches, `calls` lists the requests, and `moreRoutes` adds endpoints.
 */
export const installStandIns = (moreRoutes = {}) => {
  const accounts = createFakeAccounts();
  const tourServer = createFakeTourServer();
  const calls = [];

  const timeOut = async (config, afterMs) => {
    await wait(afterMs);
    throw Object.assign(new Error("Timed out"), { code: "ECONNABORTED", config });
  };

  const answer = async config => {
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { body, query: config.params ?? {} };
    const ofAccounts = handlerIn(accounts.routes, config);
    if (ofAccounts) return accounts.switches.isTimingOut ? timeOut(config, ACCOUNT_TIMEOUT_MS) : ofAccounts(request);

    const { delayMs, isFailing } = tourServer.switches;
    if (delayMs >= config.timeout) return timeOut(config, config.timeout);
    if (delayMs > 0) await wait(delayMs);
    if (isFailing) return refusal(500, "internal");
    const userId = accounts.identify(config.headers.get("Authorization"));
    return (
      handlerIn({ ...tourServer.routes, ...moreRoutes }, config)?.({ ...request, userId }) ?? refusal(404, "not_found")
    );
  };

  const { adapter } = http.defaults;
  http.defaults.adapter = async config => {
    calls.push(`${config.method.toUpperCase()} ${config.url}`);
    const { status, data } = await answer(config).catch(thrown => (thrown.status ? thrown : Promise.reject(thrown)));
    const response = { status, data: overTheWire(data, config), headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw Object.assign(new Error(`Status ${status}`), { config, response });
  };

  const remove = () => Object.assign(http.defaults, { adapter });
  return { accounts: accounts.switches, tourServer: tourServer.switches, calls, remove };
};
