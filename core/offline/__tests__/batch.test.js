import fc from "fast-check";
import { decodeBatch, encodeBatch, tileChecksum } from "../batch.js";

const SEEDED = { seed: 7, numRuns: 300 };
const index = fc.nat(32_767);
const anyTile = fc
  .tuple(index, index, fc.constantFrom("ok", "ok", "unchanged", "outside", "failed"), fc.uint8Array({ minLength: 1 }))
  .map(([x, y, status, image]) => {
    const bytes = status === "ok" ? image : new Uint8Array(0);
    return { z: 15, x, y, status, crc32: tileChecksum(image), bytes };
  });
const anyBatch = fc.record({ version: fc.constant("0a1b2c"), tiles: fc.array(anyTile, { minLength: 1 }) });
const HEAD_BYTES = encodeBatch({ version: "0a1b2c", tiles: [] }).length;

test("the checksum is the standard CRC-32", () => {
  expect(tileChecksum(new TextEncoder().encode("123456789"))).toBe(0xcbf43926);
});

test("a batch comes back as it was sent, from bytes or from an ArrayBuffer", () => {
  fc.assert(
    fc.property(anyBatch, batch => {
      expect(decodeBatch(encodeBatch(batch))).toEqual(batch);
      expect(decodeBatch(encodeBatch(batch).buffer)).toEqual(batch);
    }),
    SEEDED
  );
});

test("a cut-off batch gives the tiles that arrived whole", () => {
  fc.assert(
    fc.property(anyBatch, fc.nat(), (batch, cut) => {
      const body = encodeBatch(batch);
      const length = HEAD_BYTES + (cut % (body.length - HEAD_BYTES));
      const whole = batch.tiles.filter(
        (_, at) => encodeBatch({ ...batch, tiles: batch.tiles.slice(0, at + 1) }).length <= length
      );
      expect(decodeBatch(body.subarray(0, length)).tiles).toEqual(whole);
    }),
    SEEDED
  );
});

test("a changed byte loses tiles but never gives a wrong one", () => {
  fc.assert(
    fc.property(anyBatch, fc.nat(), fc.integer({ min: 1, max: 255 }), (batch, at, flip) => {
      const body = encodeBatch(batch);
      body[HEAD_BYTES + (at % (body.length - HEAD_BYTES))] ^= flip;
      const { tiles } = decodeBatch(body);
      expect(tiles.length).toBeLessThan(batch.tiles.length);
      for (const tile of tiles) expect(batch.tiles).toContainEqual(tile);
    }),
    SEEDED
  );
});

test.each(["", "ATB", "ATB\x01", "<!doctype html><title>Hotel Wi-Fi</title>"])("%j is refused", text => {
  expect(() => decodeBatch(new TextEncoder().encode(text))).toThrow("not a batch");
});
