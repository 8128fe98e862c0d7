import { startServerProcess, makeDataDir } from "../../scripts/serverProcess.cjs";
import { plannedTour } from "../own-tours/__tests__/support/tours.js";
import { dataSettings } from "./support/dataSettings.js";
import { callApi, registerAt } from "./support/httpMember.js";
import { killDuringWrites } from "./support/killDuringWrites.js";

let first, second;

beforeAll(async () => {
  const dataDir = makeDataDir("sample");
  const environment = { ...(await dataSettings(dataDir)), LOG_LEVEL: "info" };
  [first, second] = await Promise.all([1, 2].map(() => startServerProcess({ dataDir, environment })));
});
afterAll(async () => {
  await second.stop();
  await first.remove();
});

test("a sign-in, an edit and a conflict on one server hold on the other", async () => {
  const { accessToken: token, refreshToken } = await registerAt(first.url);
  const put = (server, changes) =>
    callApi(server.url, "PUT", "/tours/shared-tour", { token, body: plannedTour(changes) });
  const { updatedAt } = await (await put(first, { visibility: "public" })).json();

  const replies = await Promise.all(
    [first, second].map((server, index) => put(server, { updatedAt, title: `Edit ${index}`, visibility: "public" }))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const winner = `Edit ${replies.findIndex(({ ok }) => ok)}`;
  for (const { url } of [first, second]) {
    expect((await (await callApi(url, "GET", "/tours?q=edit")).json()).items.map(({ title }) => title)).toEqual([
      winner,
    ]);
  }

  await callApi(second.url, "POST", "/auth/logout", { body: { refreshToken } });
  expect((await callApi(first.url, "GET", "/me", { token })).status).toBe(401);
});

test("no token, password or position reaches the log, and SIGTERM ends a server cleanly", async () => {
  const { accessToken: token, refreshToken, password } = await registerAt(second.url);
  await callApi(second.url, "GET", "/tours?sort=distance&lat=47.05432&lon=11.35", { token });
  await callApi(second.url, "GET", "/nowhere?lat=47.05432", { token });
  await callApi(second.url, "POST", "/route", { body: { waypoints: [{ lat: 47.05432 }], password } });
  expect(await second.stop("SIGTERM")).toBe(0);
  expect(second.output()).toContain("listening");
  for (const secret of [token, refreshToken, password, "47.05432"]) expect(second.output()).not.toContain(secret);
});

test("killing the server during writes loses nothing that it acknowledged, and corrupts no tile", async () => {
  const { tours, photos, lost } = await killDuringWrites(first, 3);
  expect(Math.min(tours, photos)).toBeGreaterThan(0);
  expect(lost).toEqual([]);
});
