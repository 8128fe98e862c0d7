// Loaded before tests and benchmarks, so that no process they start picks up a real server's settings or its .env.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const example = readFileSync(path.join(__dirname, "../.env.example"), "utf8");
for (const [, name] of example.matchAll(/^#?([A-Z_]+)=/gm)) process.env[name] = "";
