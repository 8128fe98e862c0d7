import http from "./http";

// The whole catalogue is a few megabytes, and may come over a weak signal.
const TIMEOUT_MS = 180_000;

/** The catalogue file of what a copy lacks (all, without a copy), or null if the copy is current. */
export const getCatalogueChanges = async copy => {
  const { status, data } = await http.get("/catalogue", {
    params: { epoch: copy?.epoch, since: copy?.revision },
    responseType: "arraybuffer",
    timeout: TIMEOUT_MS,
    anonymous: true,
  });
  return status === 204 ? null : new Uint8Array(data);
};
