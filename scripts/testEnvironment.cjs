// Loaded before tests and benchmarks, so that no process they start picks up a real server's settings or its .env.
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { parseEnv } = require("node:util");

for (const name of Object.keys(parseEnv(readFileSync(path.join(__dirname, "../.env.example"), "utf8"))))
  process.env[name] = "";
