import { z } from "zod";
import {
  tourDetailSchema,
  tourDetailsRequestSchema,
  tourDetailsSchema,
  tourPageSchema,
  tourQuerySchema,
} from "#core/tours/schemas.js";
import { listTours } from "../../tours/listing/listTours.js";
import { syncRegionTours } from "../../tours/syncRegionTours.js";
import { tourDetails } from "../../tours/tourDetails.js";
import { ApiError } from "../apiError.js";

const DETAILS_BODY_LIMIT = 8192;

const followRegions = async app => {
  await syncRegionTours(app.db, app.regions.atlas);
  let latest = Promise.resolve();
  const stopListening = app.regions.onChange(() => {
    latest = latest
      .then(() => syncRegionTours(app.db, app.regions.atlas))
      .catch(error => app.log.error({ err: error }, "The regions' tours could not be stored"));
  });
  app.addHook("preClose", async () => {
    stopListening();
    await latest;
  });
};

export default async app => {
  await followRegions(app);

  app.get("/api/tours", { schema: { querystring: tourQuerySchema, response: { 200: tourPageSchema } } }, request =>
    listTours(app.db, request.query)
  );

  app.get(
    "/api/tours/:id",
    { schema: { params: z.object({ id: z.string() }), response: { 200: tourDetailSchema } } },
    async request => {
      const [detail] = await tourDetails(app.db, [request.params.id]);
      if (!detail) throw new ApiError(404, "not_found", "There is no such tour.");
      return detail;
    }
  );

  app.post(
    "/api/tours/details",
    { bodyLimit: DETAILS_BODY_LIMIT, schema: { body: tourDetailsRequestSchema, response: { 200: tourDetailsSchema } } },
    async request => ({ items: await tourDetails(app.db, request.body.ids) })
  );
};
