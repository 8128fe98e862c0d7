import { availableParallelism } from "node:os";
import "./scripts/testEnvironment.cjs";

const nodeProject = { testEnvironment: "node", transform: {}, modulePathIgnorePatterns: ["<rootDir>/bench/peers"] };

export default {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    { ...nodeProject, displayName: "server", roots: ["core", "backend"], testMatch: ["**/*.test.js"] },
    { ...nodeProject, displayName: "browser", roots: ["e2e"], testMatch: ["**/*.test.js"] },
  ],
};
