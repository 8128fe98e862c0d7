import { execFileSync } from "node:child_process";
import { closeSync, readFileSync, writeFileSync } from "node:fs";
import fc from "fast-check";
import { hasRealData, realData } from "../../__tests__/support/realData.js";
import { PbfBlock } from "../osm/pbfBlock.js";
import { blamingFile, openPbf, readBlockBytes } from "../osm/pbfFile.js";
import { createOsm, createWorkshop, describeWith, ring } from "./support/fixtures.js";

const RUNS = { seed: 6, numRuns: 60 };
const { newFile, osmFile } = createWorkshop();

const elementsOf = block => [
  ...block.nodes().flatMap(({ ids, lons, lats, tagged }) => {
    const tagsAt = new Map(tagged.map(({ index, tags }) => [index, tags]));
    return Array.from(ids, (id, at) => ({
      type: "node",
      id,
      lon: lons[at] / 1e7 + 0,
      lat: lats[at] / 1e7 + 0,
      tags: { ...tagsAt.get(at) },
    }));
  }),
  ...Array.from(block.ways(), way => ({ type: "way", ...way, tags: { ...way.tags } })),
  ...block.relations().map(relation => ({ type: "relation", ...relation, tags: { ...relation.tags } })),
];

const readBlocks = file => {
  const pbf = openPbf(file);
  try {
    return blamingFile(file, () => pbf.slices.map(slice => readBlockBytes(pbf, slice)));
  } finally {
    closeSync(pbf.fd);
  }
};
const readAll = file => readBlocks(file).flatMap(bytes => blamingFile(file, () => elementsOf(new PbfBlock(bytes))));

const fileOf = bytes => {
  const file = newFile(".osm.pbf");
  writeFileSync(file, bytes);
  return file;
};

const outcomeOf = read => {
  try {
    return read();
  } catch (error) {
    return error.message;
  }
};

const smallFile = () => {
  const osm = createOsm(2 ** 33);
  osm.node([11.02, 47.02], { natural: "peak", name: "Größe" });
  osm.relation([[osm.way(ring([11, 47, 11.01, 47.01]), { highway: "path" }), "outer"]], { type: "multipolygon" });
  return osmFile(osm.elements());
};

test("reads back any objects, with ids beyond 32 bits and any text", () => {
  const id = fc.oneof(fc.integer({ min: 1, max: 99 }), fc.bigInt({ min: -(2n ** 40n), max: 2n ** 42n }).map(Number));
  const text = fc.string({ unit: "grapheme", maxLength: 12 });
  const tags = fc.dictionary(text, text, { maxKeys: 4, noNullPrototype: true });
  const degrees = limit => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map(units => units / 1e7);
  const member = fc.record({ type: fc.constantFrom("node", "way", "relation"), ref: id, role: text });
  const element = fc.oneof(
    fc.record({ type: fc.constant("node"), id, lon: degrees(180), lat: degrees(90), tags }),
    fc.record({ type: fc.constant("way"), id, nodeIds: fc.array(id), tags }),
    fc.record({ type: fc.constant("relation"), id, members: fc.array(member), tags })
  );
  const property = fc.asyncProperty(fc.array(element, { maxLength: 20 }), async elements => {
    expect(readAll(await osmFile(elements))).toEqual(elements);
  });
  return fc.assert(property, RUNS);
});

test("refuses a file that is cut off anywhere inside a block", async () => {
  const file = await smallFile();
  const bytes = readFileSync(file);
  const outcomes = Array.from(bytes, (_, length) => outcomeOf(() => readAll(fileOf(bytes.subarray(0, length)))));
  // After the header, the nodes and the ways, the format cannot tell that more should follow.
  expect(outcomes.filter(Array.isArray)).toHaveLength(3);
  for (const message of outcomes.filter(outcome => !Array.isArray(outcome))) {
    expect(message).toMatch(/\.osm\.pbf is (cut off|empty|not an OpenStreetMap)/);
  }
});

test("a damaged byte gives the same objects or an error that names the file", async () => {
  const file = await smallFile();
  const [bytes, elements] = [readFileSync(file), readAll(file)];
  const property = fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (at, flip) => {
    const damaged = fileOf(bytes.map((byte, index) => (index === at ? byte ^ flip : byte)));
    const outcome = outcomeOf(() => readAll(damaged));
    expect(outcome).toEqual(Array.isArray(outcome) ? elements : expect.stringContaining(damaged));
  });
  fc.assert(property, { ...RUNS, numRuns: 400 });
});

test("garbage inside a block ends in an error or in positions on the globe", async () => {
  const blocks = readBlocks(await smallFile());
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.property(fc.constantFrom(...blocks), edits, (block, changes) => {
    const bytes = Uint8Array.from(block);
    for (const [at, value] of changes) bytes[at % bytes.length] = value;
    const outcome = outcomeOf(() => elementsOf(new PbfBlock(bytes)));
    const isSound = ({ id, lon = 0, lat = 0 }) =>
      Number.isSafeInteger(id) && Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
    return typeof outcome === "string" || outcome.every(isSound);
  });
  fc.assert(property, { ...RUNS, numRuns: 3000 });
});

test.each([
  ['<?xml version="1.0"?>\n<osm version="0.6"></osm>', /is OSM XML, not PBF/],
  ["<!doctype html><title>Not found</title>", /is not an OpenStreetMap \.osm\.pbf/],
])("names what %s is", (text, message) => expect(() => openPbf(fileOf(text))).toThrow(message));

describeWith("osmium")("files written by osmium", () => {
  const rewritten = async (format, command = "cat") => {
    const [file, target] = [await smallFile(), newFile(".osm.pbf")];
    execFileSync("osmium", [command, file, "-o", target, "-f", format]);
    return [file, target];
  };

  test.each(["pbf,pbf_dense_nodes=false", "pbf,pbf_compression=none"])("%s reads the same", async format => {
    const [file, target] = await rewritten(format);
    expect(readAll(target)).toEqual(readAll(file));
  });

  test.each([
    ["osh.pbf", "cat", /HistoricalInformation, which is not supported/],
    ["pbf", "add-locations-to-ways", /LocationsOnWays, which is not supported/],
  ])("%s from %s is refused by name", async (format, command, message) => {
    const [, target] = await rewritten(format, command);
    expect(() => readAll(target)).toThrow(message);
  });

  (hasRealData ? test : test.skip)("a real extract reads as osmium reads it", () => {
    const file = realData("tyrol/austria-ferratas.osm.pbf");
    const lines = execFileSync("osmium", ["cat", file, "-f", "opl,add_metadata=false"], { encoding: "utf8" })
      .trim()
      .split("\n");
    const unescape = text => text.replaceAll(/%([0-9a-f]+)%/g, (_, code) => String.fromCodePoint(parseInt(code, 16)));
    const expected = lines.map(line => {
      const [id, tagList, first, second] = line.split(" ").map(field => field.slice(1));
      const tags = Object.fromEntries(
        tagList
          .split(",")
          .filter(Boolean)
          .map(pair => pair.split("=").map(unescape))
      );
      return line.startsWith("n")
        ? { type: "node", id: Number(id), tags, lon: Number(first), lat: Number(second) }
        : { type: "way", id: Number(id), tags, nodeIds: first.split(",").map(ref => Number(ref.slice(1))) };
    });
    expect(readAll(file)).toEqual(expected);
  });
});
