export { makeDataDir } from "../../../scripts/serverProcess.cjs";
