import path from "node:path";
import { isAddress } from "./locate.js";

const quoted = word => (/^[\w./:=,@-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`);

const argumentsOf = ({ recipe, name, osmFiles, demFiles, bbox, credits = [] }) => {
  if (recipe) return ["--recipe", recipe];
  const absolute = inputs => inputs.map(input => (isAddress(input) ? input : path.resolve(input)));
  return [
    ...["--name", name, "--osm", ...absolute(osmFiles), "--dem", ...absolute(demFiles)],
    ...(bbox ? [`--bbox=${bbox}`] : []),
    ...(credits.length > 0 ? ["--credit", ...credits] : []),
  ];
};

/** The shell command that repeats an import with these options. */
export const rebuildCommand = options => `alpine-tours import ${argumentsOf(options).map(quoted).join(" ")}`;
