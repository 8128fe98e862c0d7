// Gaussian-process regression of tile sizes on tile traits. It starts from a size of zero, so every byte that it
// predicts comes from tiles that were really drawn. Spreads are in units of a typical tile's size.
const SPREAD = { common: 1, similar: 0.2, sameZoom: 0.08, nearby: 0.04, own: 0.03 };
// About 7 km in the Alps, as a share of the way round the earth.
const NEARBY_REACH = 2 ** -12;

const covarianceOf = (a, b) => {
  const shared = Math.min(a.traits.length, b.traits.length);
  let product = 0;
  for (let at = 0; at < shared; at++) product += a.traits[at] * b.traits[at];
  const unlikeness = Math.sqrt(Math.max(0, a.squaredNorm + b.squaredNorm - 2 * product));
  const likeness = SPREAD.common ** 2 + product + SPREAD.similar ** 2 * Math.exp(-unlikeness);
  // Neighbours share what the traits miss, such as the grain of the terrain model.
  const nearness = 1 / (1 + ((a.x - b.x) ** 2 + (a.y - b.y) ** 2) / NEARBY_REACH ** 2);
  return likeness * (a.z === b.z ? 1 + SPREAD.sameZoom ** 2 : 1) + SPREAD.nearby ** 2 * nearness;
};

const dot = (a, b) => {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += a[at] * b[at];
  return total;
};

const priorCovariance = probes => {
  const points = probes.map(({ tile: { z, x, y }, traits }) => ({
    z,
    x: (x + 0.5) / 2 ** z,
    y: (y + 0.5) / 2 ** z,
    traits,
    squaredNorm: dot(traits, traits),
  }));
  const rows = points.map(() => new Float64Array(points.length));
  for (let i = 0; i < points.length; i++) {
    for (let j = 0; j <= i; j++) rows[i][j] = rows[j][i] = covarianceOf(points[i], points[j]);
    rows[i][i] += SPREAD.own ** 2;
  }
  return rows;
};

/** What is known of the sizes of some probes `{ tile, traits, weight, sizeBytes? }`, and so of their weighted total. */
export class SizeModel {
  #weights;
  #prior;
  #state;

  constructor(probes) {
    this.#weights = Float64Array.from(probes, ({ weight }) => weight);
    this.#prior = priorCovariance(probes);
    this.#state = {
      sizes: new Float64Array(probes.length),
      variances: Float64Array.from(this.#prior, (row, index) => row[index]),
      covarianceWithTotal: Float64Array.from(this.#prior, row => dot(row, this.#weights)),
      choleskyColumns: [],
      unknown: new Set(probes.keys()),
    };
    probes.forEach(({ sizeBytes }, index) => {
      if (sizeBytes !== undefined) this.observe(index, sizeBytes);
    });
  }

  get totalBytes() {
    return dot(this.#state.sizes, this.#weights);
  }

  /** How many probes have a known size. */
  get knownCount() {
    return this.#state.choleskyColumns.length;
  }

  /** Takes in the real size of a probe. */
  observe(index, sizeBytes) {
    this.#condition(this.#state, index, sizeBytes);
  }

  /** The probes that are most worth drawing, best first: at most `limit`, or until the total is within `spread`. */
  mostTelling(limit, spread) {
    const { choleskyColumns, ...changing } = this.#state;
    const state = { ...structuredClone(changing), choleskyColumns: [...choleskyColumns] };
    const allowedVariance = (spread * this.#totalInTypicalTiles()) ** 2;
    const isVague = () => dot(state.covarianceWithTotal, this.#weights) > allowedVariance;
    const gainOf = index => state.covarianceWithTotal[index] ** 2 / state.variances[index];
    const chosen = [];
    while (chosen.length < limit && state.unknown.size > 0 && isVague()) {
      chosen.push([...state.unknown].reduce((best, index) => (gainOf(index) > gainOf(best) ? index : best)));
      this.#condition(state, chosen.at(-1), 0);
    }
    return chosen;
  }

  #totalInTypicalTiles() {
    if (this.knownCount === 0) return 0;
    const { sizes, unknown } = this.#state;
    const knownBytes = sizes.reduce((total, size, index) => (unknown.has(index) ? total : total + size), 0);
    return this.totalBytes / (knownBytes / this.knownCount);
  }

  #condition({ sizes, variances, covarianceWithTotal, choleskyColumns, unknown }, index, sizeBytes) {
    const column = this.#prior[index].slice();
    for (const earlier of choleskyColumns) {
      const factor = earlier[index];
      for (let at = 0; at < column.length; at++) column[at] -= factor * earlier[at];
    }
    const deviation = Math.sqrt(column[index]);
    const surprise = (sizeBytes - sizes[index]) / deviation;
    const totalShare = covarianceWithTotal[index] / deviation;
    for (let at = 0; at < column.length; at++) {
      column[at] /= deviation;
      sizes[at] += column[at] * surprise;
      variances[at] -= column[at] * column[at];
      covarianceWithTotal[at] -= column[at] * totalShare;
    }
    choleskyColumns.push(column);
    unknown.delete(index);
  }
}
