import { z } from "zod";
import { favouritePageSchema, pagingSchema, tourIdSchema } from "#core/tours/schemas.js";
import { addFavourite, listFavourites, removeFavourite } from "../../tours/favourites.js";
import { ApiError } from "../apiError.js";

const ONE_TOUR = { schema: { params: z.object({ tourId: tourIdSchema }) } };

export default async app => {
  app.addHook("onRequest", app.requireMember);

  app.get(
    "/api/favourites",
    { schema: { querystring: pagingSchema, response: { 200: favouritePageSchema } } },
    (request, reply) => {
      reply.header("cache-control", "no-store");
      return listFavourites(app.db, request.userId, request.query);
    }
  );

  app.put("/api/favourites/:tourId", ONE_TOUR, async (request, reply) => {
    if (!(await addFavourite(app.db, request.userId, request.params.tourId))) {
      throw new ApiError(404, "not_found", "There is no such tour.");
    }
    return reply.code(204).send();
  });

  app.delete("/api/favourites/:tourId", ONE_TOUR, async (request, reply) => {
    await removeFavourite(app.db, request.userId, request.params.tourId);
    return reply.code(204).send();
  });
};
