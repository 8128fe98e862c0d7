import { useStore } from "zustand";
import { favouritesStore, setFavourite, syncFavourites } from "../services/favourites/favourites";

/** The member's favourite tours as a Set of `ids` (empty for a visitor), `setFavourite(id, isFavourite)` and `sync()`. */
export const useFavourites = () => ({ ...useStore(favouritesStore), setFavourite, sync: syncFavourites });
