// The inside of a PBF data block: a table of strings, and groups of nodes, ways or relations.
import { PbfReader } from "pbf";
import { MAX_OSM_ID, UNITS_PER_DEGREE } from "../../region/format.js";
import { StringTable } from "./stringTable.js";

const MEMBER_TYPES = ["node", "way", "relation"];
const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;
const [NODE, DENSE_NODES, WAY, RELATION] = [1, 2, 3, 4];

const checkedId = id => {
  if (!(Math.abs(id) <= MAX_OSM_ID)) throw new Error(`the id ${id} is out of range`);
  return id;
};

const messageEnd = pbf => {
  const end = pbf.readVarint() + pbf.pos;
  if (!(end <= pbf.length)) throw new Error("a message runs past its block");
  return end;
};

const countVarints = (bytes, from, to) => {
  let count = 0;
  for (let at = from; at < to; at++) count += 1 - (bytes[at] >> 7);
  return count;
};

const readDeltas = pbf => {
  const end = messageEnd(pbf);
  const values = new Float64Array(countVarints(pbf.buf, pbf.pos, end));
  for (let index = 0, value = 0; index < values.length; index++) values[index] = value += pbf.readSVarint();
  return values;
};

const readDeltaList = pbf => {
  const values = [];
  for (let end = messageEnd(pbf), value = 0; pbf.pos < end;) values.push((value += pbf.readSVarint()));
  return values;
};

/** A parsed block. Each reader decodes only its own kind of object. Tags are shared, and must not be changed. */
export class PbfBlock {
  #strings;
  #groups = [];
  #granularity = 100;
  #latOffset = 0;
  #lonOffset = 0;

  constructor(bytes, ignoredKeys) {
    const pbf = new PbfReader(bytes);
    const stringBounds = [];
    for (let field; (field = pbf.nextField());) {
      if (field === 1) {
        for (const end = messageEnd(pbf); pbf.nextField(end);) {
          const stringEnd = messageEnd(pbf);
          stringBounds.push(pbf.pos, (pbf.pos = stringEnd));
        }
      } else if (field === 2) {
        const end = messageEnd(pbf);
        this.#groups.push(bytes.subarray(pbf.pos, (pbf.pos = end)));
      } else if (field === 17) this.#granularity = pbf.readVarint();
      else if (field === 19) this.#latOffset = pbf.readVarint(true);
      else if (field === 20) this.#lonOffset = pbf.readVarint(true);
    }
    this.#strings = new StringTable(bytes, stringBounds, ignoredKeys);
  }

  #tags(keys, values) {
    const strings = this.#strings;
    let branch = strings.noTags;
    for (let index = 0; index < keys.length; index++) branch = strings.withTag(branch, keys[index], values[index]);
    return strings.tagsOf(branch);
  }

  /** Stops at each object of one kind, with the reader at its start and `end` behind it. */
  *#objects(kind) {
    for (const group of this.#groups) {
      // A group holds objects of one kind only.
      if (group[0] >> 3 !== kind) continue;
      const pbf = new PbfReader(group);
      for (let field; (field = pbf.nextField());) {
        if (field !== kind) continue;
        const end = messageEnd(pbf);
        yield { pbf, end };
        pbf.pos = end;
      }
    }
  }

  #toUnits(values, offset, limit) {
    for (let index = 0; index < values.length; index++) {
      values[index] = Math.round((offset + this.#granularity * values[index]) / NANODEGREES_PER_UNIT);
      if (!(Math.abs(values[index]) <= limit * UNITS_PER_DEGREE)) throw new Error("a node lies off the globe");
    }
    return values;
  }

  #nodeRun(ids, lons, lats, tagged) {
    if (lons.length !== ids.length || lats.length !== ids.length) throw new Error("nodes lack their positions");
    for (let index = 0; index < ids.length; index++) checkedId(ids[index]);
    return {
      ids,
      lons: this.#toUnits(lons, this.#lonOffset, 180),
      lats: this.#toUnits(lats, this.#latOffset, 90),
      tagged,
    };
  }

  #denseTags(pbf) {
    const tagged = [];
    for (let index = 0, end = messageEnd(pbf); pbf.pos < end; index++) {
      let key = pbf.readVarint();
      if (key === 0) continue;
      let branch = this.#strings.noTags;
      for (; key !== 0; key = pbf.readVarint()) branch = this.#strings.withTag(branch, key, pbf.readVarint());
      tagged.push({ index, tags: this.#strings.tagsOf(branch) });
    }
    return tagged;
  }

  /** Runs of nodes as `{ ids, lons, lats, tagged: [{ index, tags }] }`, with positions in OSM's units. */
  nodes() {
    const runs = [];
    for (const { pbf, end } of this.#objects(DENSE_NODES)) {
      const columns = { 1: [], 8: [], 9: [], 10: [] };
      for (let field; (field = pbf.nextField(end));) {
        if (field === 10) columns[field] = this.#denseTags(pbf);
        else if (field in columns) columns[field] = readDeltas(pbf);
      }
      if (columns[10].at(-1)?.index >= columns[1].length) throw new Error("tags belong to no node");
      runs.push(this.#nodeRun(columns[1], columns[9], columns[8], columns[10]));
    }
    const [ids, lons, lats, tagged] = [[], [], [], []];
    for (const { pbf, end } of this.#objects(NODE)) {
      const [keys, values] = [[], []];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) ids.push(pbf.readSVarint());
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) lats.push(pbf.readSVarint());
        else if (field === 9) lons.push(pbf.readSVarint());
      }
      if (keys.length > 0) tagged.push({ index: ids.length - 1, tags: this.#tags(keys, values) });
    }
    if (ids.length > 0) runs.push(this.#nodeRun(...[ids, lons, lats].map(list => Float64Array.from(list)), tagged));
    return runs;
  }

  /** The ways' ids alone. */
  wayIds() {
    const ids = [];
    for (const { pbf, end } of this.#objects(WAY)) {
      let field = pbf.nextField(end);
      while (field > 1) field = pbf.nextField(end);
      ids.push(checkedId(field === 1 ? pbf.readVarint(true) : NaN));
    }
    return Float64Array.from(ids);
  }

  /** Yields `{ id, tags, nodeIds }` one by one, so that they die young. */
  *ways() {
    for (const { pbf, end } of this.#objects(WAY)) {
      const keys = [];
      const values = [];
      let id = NaN;
      let nodeIds = [];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) nodeIds = readDeltaList(pbf);
      }
      yield { id: checkedId(id), tags: this.#tags(keys, values), nodeIds };
    }
  }

  /** `[{ id, tags, members: [{ type, ref, role }] }]` */
  relations() {
    const relations = [];
    for (const { pbf, end } of this.#objects(RELATION)) {
      const lists = { 2: [], 3: [], 8: [], 10: [] };
      let id = NaN;
      let refs = [];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 9) refs = readDeltaList(pbf);
        else if (field in lists) pbf.readPackedVarint(lists[field]);
      }
      const { 2: keys, 3: values, 8: roles, 10: types } = lists;
      const members = refs.map((ref, index) => ({
        type: MEMBER_TYPES[types[index]],
        ref,
        role: this.#strings.at(roles[index]),
      }));
      relations.push({ id: checkedId(id), tags: this.#tags(keys, values), members });
    }
    return relations;
  }
}
