import { randomUUID } from "node:crypto";
import { startServerProcess } from "../../../scripts/serverProcess.cjs";

/** Starts the real backend at the address that the app is set to. `region` is "sample" or "liechtenstein". */
export const startBackend = options =>
  startServerProcess({ port: new URL(process.env.EXPO_PUBLIC_API_URL).port, ...options });

/** Details that no account has yet. */
export const newMember = () => ({
  email: `${randomUUID()}@example.com`,
  password: "firn und fels",
  displayName: "Member",
});
