import http from "./http";

const TIMEOUT_MS = 6000;

/** Resolves to `{ mapVersion, catalogueRevision }` when our backend answers, and to null for silence or anyone else's page. */
export const getHealth = async () => {
  const reply = await http.get("/health", { anonymous: true, timeout: TIMEOUT_MS }).catch(() => null);
  return reply?.data?.service === "alpine-tours" ? reply.data : null;
};
