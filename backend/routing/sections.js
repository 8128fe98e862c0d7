const sectionOn = (network, arc, from, to) => {
  const edge = arc >> 1;
  const isAgainst = (arc & 1) === 1;
  const [low, high] = isAgainst ? [to, from] : [from, to];
  const coordinates = network.positionsOf(edge);
  if (high) coordinates.splice(high.segment + 1, Infinity, high.position);
  if (low) coordinates.splice(0, low.segment + 1, low.position);
  return {
    coordinates: isAgainst ? coordinates.reverse() : coordinates,
    lengthM: network.edges.lengthM[edge] * ((high?.share ?? 1) - (low?.share ?? 0)),
    ground: network.edges.ground[edge],
  };
};

/** The `{ coordinates, lengthM, ground }` of each arc that a search found, the outer ones cut at the waypoints. */
export const sectionsAlong = (network, arcs, start, goal) =>
  arcs
    .map((arc, index) => sectionOn(network, arc, index === 0 ? start : null, index === arcs.length - 1 ? goal : null))
    .filter(({ lengthM }) => lengthM > 0);
