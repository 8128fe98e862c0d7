import fc from "fast-check";
import { IdTable, IdTableBuilder, toPages } from "../scratch/idTable.js";

test("finds exactly the ids it was given, in any order, and prefers the first file", () => {
  const id = fc.oneof(fc.integer({ min: -20, max: 60 }), fc.bigInt({ min: 0n, max: 2n ** 40n }).map(Number));
  const file = fc.array(fc.array(id, { maxLength: 30 }), { maxLength: 4 });
  const valueOf = (key, rank) => (key % 1000) * 10 + rank;
  const property = fc.property(fc.array(file, { maxLength: 3 }), fc.array(id, { maxLength: 60 }), (files, others) => {
    const builder = new IdTableBuilder(2);
    files.forEach((blocks, rank) => {
      const source = { rank };
      for (const ids of blocks) {
        for (const page of toPages(ids, [ids.map(key => valueOf(key, rank))], 2)) builder.add(page, source);
      }
    });
    const table = new IdTable(builder.finish());
    for (const key of [...others, ...files.flat(2)]) {
      const rank = files.findIndex(blocks => blocks.flat().includes(key));
      const found = table.seek(key) && [table.rank, table.rows[table.at + 1]];
      expect(found).toEqual(rank >= 0 && [rank, valueOf(key, rank)]);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
