import { favouritePageSchema, MAX_PAGE_SIZE } from "@alpine-tours/core/tours/schemas.js";
import http from "./http";

/** One page of the member's favourites. */
export const getFavourites = async cursor =>
  favouritePageSchema.parse((await http.get("/favourites", { params: { cursor, limit: MAX_PAGE_SIZE } })).data);

/** Makes a tour a favourite. Repeating it changes nothing. */
export const putFavourite = (tourId, asUser) => http.put(`/favourites/${tourId}`, {}, { asUser });

/** Ends a favourite. Repeating it changes nothing. */
export const deleteFavourite = (tourId, asUser) => http.delete(`/favourites/${tourId}`, { asUser });
