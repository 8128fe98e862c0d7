import { positionOf } from "../grid.js";

/** Collects OpenStreetMap elements from the generator's points. Ways that pass the same point share its node. */
export const createOsmData = () => {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  const nodeAt = point => {
    const key = Math.round(point[0] * 1000) * 1e7 + Math.round(point[1] * 1000);
    if (!nodes.has(key)) {
      const [lon, lat] = positionOf(point);
      nodes.set(key, { type: "node", id: nodes.size + 1, lon, lat });
    }
    return nodes.get(key);
  };

  const addNode = (point, tags) => {
    nodeAt(point).tags = tags;
  };

  const addWay = (points, tags, role) => {
    ways.push({ type: "way", id: ways.length + 1, nodeIds: points.map(point => nodeAt(point).id), tags });
    return { type: "way", ref: ways.length, role };
  };

  const addRelation = (members, tags) => {
    relations.push({ type: "relation", id: relations.length + 1, members, tags });
    return { type: "relation", ref: relations.length };
  };

  const addArea = (rings, tags) => {
    if (rings.length === 1) return addWay(rings[0], tags);
    const members = rings.map((ring, index) => addWay(ring, {}, index === 0 ? "outer" : "inner"));
    return addRelation(members, { type: "multipolygon", ...tags });
  };

  return { addNode, addWay, addArea, addRelation, elements: () => [...nodes.values(), ...ways, ...relations] };
};
