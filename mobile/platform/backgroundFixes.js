import { fixFrom } from "@alpine-tours/core/geo/fix.js";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

const TASK = "record-track";
const SOURCE = Platform.OS === "ios" ? "iosBackground" : "android";

/**
 * Names the receiver of batches of fixes. It must be called while the bundle loads, because the system
 * starts the app without any screen to deliver them.
 */
export const onBackgroundFixes = receive =>
  defineTask(TASK, ({ data }) => receive((data?.locations ?? []).map(location => fixFrom(location, SOURCE))));

/** Prompts for the "always" permission, if the system still does. */
export const askBackgroundAccess = () => Location.requestBackgroundPermissionsAsync();

/** Whether the system holds an order for fixes, which outlives the app. */
export const hasBackgroundFixes = () => Location.hasStartedLocationUpdatesAsync(TASK).catch(() => false);

/** Starts fixes that go on with the screen off, and resolves to whether they do. Android shows the `notification`. */
export const startBackgroundFixes = async ({ title, text, color }) => {
  // Neither system checks this permission here.
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return false;
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 2000,
    distanceInterval: 0,
    activityType: Location.ActivityType.Fitness,
    // Left out, iOS stops at the first rest and does not start again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: text, notificationColor: color },
    // Android refuses a start from the background, where an earlier order still stands.
  }).then(() => true, hasBackgroundFixes);
};

/** Ends the fixes, if there are any. */
export const stopBackgroundFixes = async () => {
  if (await hasBackgroundFixes()) await Location.stopLocationUpdatesAsync(TASK);
};
