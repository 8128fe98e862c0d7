import { describeSources } from "./sources.js";

/** Checks one terrain file, and says where it lies. */
export default ({ file, scratchPrefix }) => describeSources(file, scratchPrefix);
