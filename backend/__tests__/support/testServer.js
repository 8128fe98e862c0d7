import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { buildApp } from "../../http/app.js";
import { readSettings } from "../../settings.js";
import { dataSettings } from "./dataSettings.js";
import { makeDataDir } from "./sampleData.js";

/** The real app in this process, on a data folder of its own that `stop` removes. Call it with `app.inject`. */
export const startTestServer = async ({
  region = "sample",
  dataDir = makeDataDir(region),
  environment,
  webDir,
} = {}) => {
  const app = await buildApp(readSettings({ ...(await dataSettings(dataDir)), LOG_LEVEL: "error", ...environment }), {
    webDir,
  });
  await app.ready();
  const stop = async () => {
    await app.close();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { app, dataDir, stop };
};

/** Registers a new member. Resolves to the session, with the `headers` that sign a request in. */
export const registerMember = async app => {
  const credentials = { email: `${randomUUID()}@example.com`, password: "firn und fels" };
  const reply = await app.inject({
    method: "POST",
    url: "/api/auth/register",
    payload: { ...credentials, displayName: "Member" },
  });
  const session = reply.json();
  return { ...session, ...credentials, headers: { authorization: `Bearer ${session.accessToken}` } };
};
