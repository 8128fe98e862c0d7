// Every database in stored/ is as a release wrote it, and must open whole for good.
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { makeDataDir } from "../../__tests__/support/sampleData.js";
import { startTestServer } from "../../__tests__/support/testServer.js";
import { callsOf } from "../../own-tours/__tests__/support/api.js";
import { restoreBackup } from "../backup.js";
import { openDatabase } from "../open.js";

const STORED = new URL("stored/", import.meta.url);
const versions = readdirSync(STORED).flatMap(name => /^(.+)\.sqlite\.gz$/.exec(name)?.[1] ?? []);
const stored = name => readFileSync(new URL(name, STORED));

const unpack = (version, folder, name) => {
  const file = path.join(folder, name);
  writeFileSync(file, gunzipSync(stored(`${version}.sqlite.gz`)));
  return file;
};

const openInPlace = version => {
  const dataDir = makeDataDir("empty");
  unpack(version, dataDir, "alpine.sqlite");
  return startTestServer({ dataDir, environment: { DATABASE_URL: "" } });
};

// Under `npm run test:postgres`, this moves it to PostgreSQL.
const openAsBackup = async version => {
  const server = await startTestServer({ region: "empty" });
  const { app, dataDir } = server;
  await restoreBackup(app.db, unpack(version, dataDir, "backup.sqlite"), { dataDir, onProgress: () => {} });
  return server;
};

describe.each(versions)("the database of version %s", version => {
  test.each([
    ["in place", openInPlace],
    ["as a backup", openAsBackup],
  ])("opens whole %s", async (name, open) => {
    const { credentials, replies, images } = JSON.parse(stored(`${version}.json`));
    const { app, stop } = await open(version);
    try {
      const session = (await callsOf(app).call("POST", "/api/auth/login", { payload: credentials })).json();
      const { call } = callsOf(app, { authorization: `Bearer ${session.accessToken}` });
      for (const [url, reply] of Object.entries(replies)) expect((await call("GET", url)).json()).toMatchObject(reply);
      for (const [url, image] of Object.entries(images)) {
        expect((await call("GET", url)).rawPayload.toString("base64")).toBe(image);
      }
    } finally {
      await stop();
    }
  });
});

test("a database of a newer version is refused, and keeps its content", async () => {
  const dataDir = makeDataDir("empty");
  const file = unpack(versions[0], dataDir, "alpine.sqlite");
  new Database(file).exec("insert into kysely_migration values ('999-later', '2999-01-01')").close();
  const before = readFileSync(file);
  await expect(openDatabase({ dataDir })).rejects.toThrow("written by a newer alpine-tours");
  expect(readFileSync(file).equals(before)).toBe(true);
  rmSync(dataDir, { recursive: true });
});
