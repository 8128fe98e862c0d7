import { cellOf } from "../region/trailGraph.js";
import { hardGroundOn, hoursOn } from "./costs.js";

export const NO_ARC = -1;

/**
 * The open trails of an atlas as columns of numbers, which grow a cell at a time as searches reach it.
 * Edge `e` has the arcs `2e`, along its way, and `2e + 1`, against it. A node's arcs are a list from `firstArc` over
 * `next`, and are all there once the node's cell is loaded.
 */
export class Network {
  nodes = { lon: [], lat: [], altM: [], firstArc: [], isComplete: [] };
  arcs = { target: [], next: [], hours: [] };
  edges = { lengthM: [], ferrata: [], alpine: [], ground: [], firstVertex: [0] };
  vertices = { lon: [], lat: [] };

  #nodesById = new Map();
  #edgesByCell = new Map();
  #edgesAcrossCells = new Map();

  constructor(atlas) {
    this.atlas = atlas;
  }

  get edgeCount() {
    return this.edges.lengthM.length;
  }

  /** The edges that touch a cell. */
  edgesIn(cell) {
    if (!this.#edgesByCell.has(cell)) {
      const open = this.atlas.trails.edgesIn(cell).filter(edge => !edge.ground.isClosed);
      this.#edgesByCell.set(
        cell,
        open.map(edge => this.#edgeFor(edge))
      );
    }
    return this.#edgesByCell.get(cell);
  }

  /** Makes sure that all of a node's arcs are there. */
  complete(node) {
    this.edgesIn(cellOf([this.nodes.lon[node], this.nodes.lat[node]]));
    this.nodes.isComplete[node] = 1;
  }

  /** An edge's `[lon, lat]` positions, along its way. */
  positionsOf(edge) {
    const positions = [];
    for (let vertex = this.edges.firstVertex[edge]; vertex < this.edges.firstVertex[edge + 1]; vertex++) {
      positions.push([this.vertices.lon[vertex], this.vertices.lat[vertex]]);
    }
    return positions;
  }

  #edgeFor(edge) {
    const { wayId, from, to, coordinates } = edge;
    if (coordinates.length > 2 || cellOf(coordinates[0]) === cellOf(coordinates[1])) return this.#addEdge(edge);
    const key = `${wayId} ${from.id} ${to.id}`;
    if (!this.#edgesAcrossCells.has(key)) this.#edgesAcrossCells.set(key, this.#addEdge(edge));
    return this.#edgesAcrossCells.get(key);
  }

  #addEdge(edge) {
    const { edges, vertices } = this;
    const [from, to] = [this.#nodeFor(edge.from), this.#nodeFor(edge.to)];
    const [along, against] = hoursOn(edge);
    this.#addArc(from, to, along);
    this.#addArc(to, from, against);
    for (const position of edge.coordinates) {
      vertices.lon.push(position[0]);
      vertices.lat.push(position[1]);
    }
    const { ferrata, alpine } = hardGroundOn(edge);
    edges.firstVertex.push(vertices.lon.length);
    edges.ferrata.push(ferrata);
    edges.alpine.push(alpine);
    edges.ground.push(edge.ground);
    return edges.lengthM.push(edge.lengthM) - 1;
  }

  #addArc(source, target, hours) {
    this.arcs.next.push(this.nodes.firstArc[source]);
    this.arcs.hours.push(hours);
    this.nodes.firstArc[source] = this.arcs.target.push(target) - 1;
  }

  #nodeFor({ id, lon, lat }) {
    const { nodes } = this;
    let node = this.#nodesById.get(id);
    if (node === undefined) {
      node = nodes.lon.push(lon) - 1;
      nodes.lat.push(lat);
      nodes.altM.push(this.atlas.altitudeAt(lon, lat) ?? NaN);
      nodes.firstArc.push(NO_ARC);
      nodes.isComplete.push(0);
      this.#nodesById.set(id, node);
    }
    return node;
  }
}
