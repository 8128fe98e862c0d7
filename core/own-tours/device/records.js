/** The record of a tour that the server has not seen. It still needs its `copy`. */
export const newRecord = id => ({
  id,
  editId: null,
  updatedAt: null,
  sentEditIds: [],
  state: "pending",
  isDeleted: false,
  refusal: null,
  theirs: null,
  photos: [],
});

/** Whether no request about the tour has ever left the device. */
export const isUnknownToServer = record =>
  record.state !== "synced" && record.updatedAt === null && record.sentEditIds.length === 0;

/** The photos that the member sees. */
export const shownPhotos = record => record.photos.filter(({ state }) => state !== "removed");

/** Whether a photo exists on this device only. */
export const isUnsentPhoto = ({ state }) => state === "pending" || state === "failed";

/** A photo that waits for its first try at uploading. */
export const queuedPhoto = id => ({ id, state: "pending", failures: 0, retryAt: 0 });

/** A record's photos, brought in line with those that the server has. Changes that wait to be sent stay. */
export const withServerPhotos = (photos, serverIds) => [
  ...photos.filter(({ id, state }) => state !== "uploaded" || serverIds.includes(id)),
  ...serverIds.filter(id => !photos.some(photo => photo.id === id)).map(id => ({ id, state: "uploaded" })),
];

/** A record that stands for the server's tour, which is stored as `copy`. */
export const syncedRecord = (record, copy, editId) => ({
  ...newRecord(record.id),
  copy,
  editId,
  updatedAt: copy.row.updatedAt,
  state: "synced",
  photos: record.photos,
});
