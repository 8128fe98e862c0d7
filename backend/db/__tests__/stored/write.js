// Saves a database of invented data as this version writes it, with the API's replies about it. Run once per release.
import { randomUUID } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import "../../../../scripts/testEnvironment.cjs";
import { registerMember, startTestServer } from "../../../__tests__/support/testServer.js";
import { callsOf } from "../../../own-tours/__tests__/support/api.js";
import { picture, plannedTour, recordedTour, trackPoints } from "../../../own-tours/__tests__/support/tours.js";
import { makeTour } from "../../../tours/__tests__/support/makeTour.js";
import { saveCatalogueTours } from "../../../tours/saveCatalogueTours.js";

const { version } = JSON.parse(readFileSync(new URL("../../../../package.json", import.meta.url), "utf8"));
const { app, dataDir } = await startTestServer({ region: "empty" });
const { email, password, headers } = await registerMember(app);
const api = callsOf(app, headers);

const succeeded = async call => {
  const reply = await call;
  if (reply.statusCode >= 300) throw new Error(reply.body);
  return reply;
};

const catalogueId = "g0123456789ab";
await saveCatalogueTours(app.db, [makeTour({ id: catalogueId, title: "Ödkarspitze", grade: "T4", difficulty: 4 })]);

const [planned, recorded, deleted] = [randomUUID(), randomUUID(), randomUUID()];
const waypoints = [47.0725, 47.0735].map(lat => ({ lon: 11.399, lat, altM: 1200, segmentMode: "routed" }));
const withPause = trackPoints(8).map((point, index) => ({ ...point, segment: index < 4 ? 0 : 1 }));
const description = "Über die „Alm“ <b> 🏔\nand back";
await succeeded(api.put(planned, plannedTour({ waypoints, description, visibility: "public", durationMin: 95 })));
await succeeded(api.put(recorded, recordedTour({}, withPause)));
await succeeded(api.put(deleted, plannedTour({ visibility: "public" })));
await succeeded(api.remove(deleted));
const photo = (await succeeded(api.postPhoto(planned, await picture(8, 8).jpeg().toBuffer()))).json();
await succeeded(api.call("PUT", `/api/favourites/${catalogueId}`));

const replies = {};
const tours = [catalogueId, planned, recorded].map(id => `tours/${id}`);
for (const url of ["me", "me/tours", "favourites", "tours?q=odkar", ...tours].map(rest => `/api/${rest}`)) {
  replies[url] = (await succeeded(api.call("GET", url))).json();
}
const images = { [photo.remoteUrl]: (await succeeded(api.call("GET", photo.remoteUrl))).rawPayload.toString("base64") };
await app.close();

// "wx": what a release has written is never replaced.
const save = (extension, content) =>
  writeFileSync(new URL(`${version}.${extension}`, import.meta.url), content, { flag: "wx" });
save("sqlite.gz", gzipSync(readFileSync(path.join(dataDir, "alpine.sqlite"))));
save("json", JSON.stringify({ credentials: { email, password }, replies, images }));
rmSync(dataDir, { recursive: true });
