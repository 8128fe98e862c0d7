import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import sharp from "sharp";
import { runsInBbox, tilesOf } from "#core/tiles/tileRuns.js";
import { picture, recordedTour } from "../../own-tours/__tests__/support/tours.js";
import { SAMPLE_BBOX } from "../../sample/extent.js";
import { callApi, registerAt } from "./httpMember.js";

const WRITERS = 3;
const MAX_WRITES = 100;

const repeatUntilCutOff = async step => {
  try {
    for (let count = 0; count < MAX_WRITES; count++) await step();
  } catch (error) {
    // Fetch reports a dead server as a TypeError.
    if (error.name !== "TypeError") throw error;
  }
};

const decodes = async reply =>
  reply.ok &&
  sharp(Buffer.from(await reply.arrayBuffer()), { failOn: "warning" })
    .raw()
    .toBuffer()
    .then(Boolean, () => false);

/**
 * Kills a server process on the sample region `kills` times while it stores tours, photos and tiles. Resolves to
 * the number of each that it acknowledged or was asked for, and to those that are `lost` or damaged afterwards.
 */
export const killDuringWrites = async (server, kills) => {
  const { accessToken: token } = await registerAt(server.url);
  const photo = new Blob([await picture(400, 300).jpeg().toBuffer()], { type: "image/jpeg" });
  const coldTiles = tilesOf(runsInBbox(SAMPLE_BBOX, 16, 17));
  const [tours, photos, tiles] = [[], [], []];
  let onPhoto, onTile;

  const writeTour = async () => {
    const path = `/tours/${randomUUID()}`;
    if ((await callApi(server.url, "PUT", path, { token, body: recordedTour() })).ok) tours.push(path);
    const body = new FormData();
    body.append("file", photo, "photo.jpg");
    if ((await callApi(server.url, "POST", `${path}/photos?id=the-photo`, { token, body })).ok)
      photos.push(`${path}/photos/the-photo`);
    onPhoto();
  };
  const drawTile = async () => {
    const { z, x, y } = coldTiles.next().value;
    tiles.push(`${server.url}/tiles/summer/${z}/${x}/${y}.webp`);
    await (await fetch(tiles.at(-1))).arrayBuffer();
    onTile();
  };

  for (let kill = 0; kill < kills; kill++) {
    const isBusy = Promise.all([
      new Promise(resolve => (onPhoto = resolve)),
      new Promise(resolve => (onTile = resolve)),
    ]);
    const work = [drawTile, ...Array(WRITERS).fill(writeTour)].map(repeatUntilCutOff);
    await isBusy;
    await setTimeout(50 + ((kill * 37) % 150));
    await server.stop();
    await Promise.all(work);
    await server.start();
  }

  const lost = [];
  for (const path of tours)
    if ((await (await callApi(server.url, "GET", path, { token })).json()).track?.points.length !== 201)
      lost.push(path);
  for (const path of photos) if (!(await decodes(await callApi(server.url, "GET", path, { token })))) lost.push(path);
  for (const url of tiles) if (!(await decodes(await fetch(url)))) lost.push(url);
  return { tours: tours.length, photos: photos.length, tiles: tiles.length, lost };
};
