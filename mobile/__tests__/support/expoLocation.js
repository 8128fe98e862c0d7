// A stand-in for expo-location, with a receiver that tests control.
const fixListeners = new Set();
const headingListeners = new Set();
const FRESH = { permission: "undetermined", answer: "granted", isOn: true, prompts: 0, location: null };

/**
 * `permission` is "undetermined", "granted" or "denied", and `answer` what the user will reply to the prompt.
 * `isOn` is the system's location switch.
 */
export const receiver = {
  ...FRESH,
  reset: changes => Object.assign(receiver, FRESH, changes),
  isWatched: () => fixListeners.size > 0,
  /** Sends a fix now, and to each watch that starts later. */
  report: ({ lat, lon, accuracyM = 10, heading = -1, speed = 0 }) => {
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM, heading, speed };
    receiver.location = { coords, timestamp: Date.now() };
    fixListeners.forEach(listener => listener(receiver.location));
  },
  point: trueHeading => headingListeners.forEach(listener => listener({ trueHeading, magHeading: trueHeading })),
};

const subscribe = (listeners, listener) => {
  if (receiver.permission !== "granted") throw new Error("Not authorized to use location services");
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const Accuracy = { Highest: 5 };

export const hasServicesEnabledAsync = async () => receiver.isOn;

export const getForegroundPermissionsAsync = async () => ({
  status: receiver.permission,
  granted: receiver.permission === "granted",
});

export const requestForegroundPermissionsAsync = async () => {
  if (receiver.permission === "undetermined") {
    receiver.prompts++;
    receiver.permission = receiver.answer;
  }
  return getForegroundPermissionsAsync();
};

export const watchPositionAsync = async (options, listener) => {
  const subscription = subscribe(fixListeners, listener);
  if (receiver.location) listener(receiver.location);
  return subscription;
};

export const watchHeadingAsync = async listener => subscribe(headingListeners, listener);
