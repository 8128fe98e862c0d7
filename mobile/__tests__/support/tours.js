import { screen, waitFor } from "@testing-library/react-native";
import http from "../../api/http";
import { press, renderApp } from "./renderApp";

/** The tours that the backend lists for a query. */
export const toursOnServer = async params =>
  (await http.get("/tours", { params: { limit: 500, ...params } })).data.items;

const textOf = node => (typeof node === "string" ? node : node.children.map(textOf).join(""));

/** The titles of the mounted rows, from the top down. */
export const shownTitles = (testID = "tour-row") => screen.queryAllByTestId(`${testID}-title`).map(textOf);

/** Mounts the app and waits for the rows of its Tours tab. */
export const renderTourList = async () => {
  const app = await renderApp();
  await press("tab-Tours");
  await waitFor(() => expect(shownTitles()).not.toEqual([]));
  return app;
};
