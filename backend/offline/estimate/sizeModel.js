// Gaussian-process regression of tile sizes on tile traits. It starts from a size of zero, so every byte that it
// predicts comes from tiles that were really drawn. Spreads are in units of a typical tile's size.
const SPREAD = { common: 1, similar: 0.2, zoom: 0.1, own: 0.03 };

const covarianceOf = (a, b) => {
  const shared = Math.min(a.traits.length, b.traits.length);
  let product = 0;
  for (let at = 0; at < shared; at++) product += a.traits[at] * b.traits[at];
  const distance = Math.sqrt(Math.max(0, a.squaredNorm + b.squaredNorm - 2 * product));
  return (
    SPREAD.common ** 2 + product + SPREAD.similar ** 2 * Math.exp(-distance) + (a.z === b.z ? SPREAD.zoom ** 2 : 0)
  );
};

const dot = (a, b) => {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += a[at] * b[at];
  return total;
};

const priorCovariance = probes => {
  const points = probes.map(({ tile, traits }) => ({ z: tile.z, traits, squaredNorm: dot(traits, traits) }));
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
    const tileCount = this.#weights.reduce((total, weight) => total + weight, 0);
    const isVague = () => dot(state.covarianceWithTotal, this.#weights) > (spread * tileCount) ** 2;
    const gainOf = index => state.covarianceWithTotal[index] ** 2 / state.variances[index];
    const chosen = [];
    while (chosen.length < limit && state.unknown.size > 0 && isVague()) {
      chosen.push([...state.unknown].reduce((best, index) => (gainOf(index) > gainOf(best) ? index : best)));
      this.#condition(state, chosen.at(-1), 0);
    }
    return chosen;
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
