// A block's strings, and the tags that are made of them.

const branchOf = (parent, key, value) => ({ parent, key, value, branches: null, tags: null });

/**
 * Objects with the same tags get the same tags object, so that what follows from the tags is worked out once.
 * Go from `noTags` through `withTag` to `tagsOf`. Keys that match `ignoredKeys` are left out.
 */
export class StringTable {
  noTags = branchOf(null, 0, 0);
  #bytes;
  #bounds;
  #strings;
  #isIgnored;
  #ignoredKeys;

  /** `bounds` has each string's start and end in `bytes`. */
  constructor(bytes, bounds, ignoredKeys) {
    this.#bytes = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    this.#bounds = bounds;
    this.#strings = new Array(bounds.length / 2);
    this.#isIgnored = new Array(bounds.length / 2);
    this.#ignoredKeys = ignoredKeys;
  }

  at(index) {
    if (!(index < this.#strings.length)) throw new Error("a tag points past the string table");
    return (this.#strings[index] ??= this.#bytes.toString(
      "utf8",
      this.#bounds[2 * index],
      this.#bounds[2 * index + 1]
    ));
  }

  withTag(branch, key, value) {
    if ((this.#isIgnored[key] ??= this.#ignoredKeys?.test(this.at(key)) ?? false)) return branch;
    const pair = key * this.#strings.length + value;
    let next = (branch.branches ??= new Map()).get(pair);
    if (!next) branch.branches.set(pair, (next = branchOf(branch, key, value)));
    return next;
  }

  tagsOf(branch) {
    if (branch.tags) return branch.tags;
    const path = [];
    for (let step = branch; step.parent; step = step.parent) path.push(step);
    // Without a prototype V8 keeps a hash table, which the rules read several times faster than a thousand shapes.
    const tags = Object.create(null);
    for (const { key, value } of path.reverse()) tags[this.at(key)] = this.at(value);
    return (branch.tags = tags);
  }
}
