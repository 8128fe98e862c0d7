import { readSettings } from "../../settings.js";
import { createProgress } from "../progress.js";

export default program =>
  program
    .command("serve")
    .description("serve the web app, tiles and tours; with no region imported, serve an invented sample")
    .option("--web <folder>", "serve this build of the web app in place of the package's own")
    .action(async ({ web }) => {
      const { startServer } = await import("../../server.js");
      const { url, app } = await startServer(readSettings(), { webDir: web, onProgress: createProgress() });
      console.log(`Alpine Tours is running at ${url}`);
      for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
    });
