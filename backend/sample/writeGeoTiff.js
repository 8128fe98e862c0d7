import { writeFile } from "node:fs/promises";
import { writeArrayBuffer } from "geotiff";

/** Writes a Float32Array of heights, in rows from the north-west, as a WGS 84 GeoTIFF whose pixels fill `bbox`. */
export const writeGeoTiff = (file, { heights, width, height, bbox: [west, south, east, north] }) => {
  const tiff = writeArrayBuffer(heights, {
    width,
    height,
    ModelPixelScale: [(east - west) / width, (north - south) / height, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTModelTypeGeoKey: 2,
    GTRasterTypeGeoKey: 1,
    GeographicTypeGeoKey: 4326,
  });
  return writeFile(file, new Uint8Array(tiff));
};
