import Constants from "expo-constants";

const DEFAULT_PORT = 8080;

// A development build looks for the backend on the computer that serves its JavaScript.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

export const serverUrl = process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${DEFAULT_PORT}`;
