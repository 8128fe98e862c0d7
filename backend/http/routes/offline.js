import { BATCH_CONTENT_TYPE, encodeBatch } from "#core/offline/batch.js";
import { batchRequestSchema } from "#core/offline/schemas.js";
import { collectBatch } from "../../offline/collectBatch.js";
import { serverBusy } from "../../tiles/waitingClients.js";

export default async app => {
  app.post("/api/offline/tiles", { schema: { body: batchRequestSchema }, compress: false }, async (request, reply) => {
    const onError = error => request.log.error({ err: error }, "A tile of a batch failed");
    const batch = await app.waitForTiles(reply, request.body.tiles.length, signal =>
      collectBatch(app.tiles, request.body, { signal, onError })
    );
    if (batch.tiles.length === 0) throw serverBusy(reply);
    return reply.type(BATCH_CONTENT_TYPE).header("cache-control", "no-store").send(encodeBatch(batch));
  });
};
