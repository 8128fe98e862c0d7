import { TILE_PX } from "@alpine-tours/core/tiles/grid.js";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";

// Long enough for the mount to reach the native view as an update of its own.
const SECOND_UPDATE_MS = 100;

// iOS drops a zIndex that arrives together with the template, unless plugins/withTileLayerOrder has patched the
// library. Changing it afterwards puts the layers in order even if a reinstall has undone that patch.
const TileLayer = ({ urlTemplate, zIndex, maximumNativeZ }) => {
  const [isSettled, setSettled] = useState(Platform.OS !== "ios");
  useEffect(() => {
    if (isSettled) return undefined;
    const timer = setTimeout(() => setSettled(true), SECOND_UPDATE_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);

  return (
    <UrlTile
      urlTemplate={urlTemplate}
      zIndex={isSettled ? zIndex : zIndex - 1}
      tileSize={TILE_PX}
      {...(maximumNativeZ && { maximumNativeZ })}
    />
  );
};

/** Mounts the layers of useTileStack in a MapView. A changed template needs a new key: iOS ignores the change. */
const TileLayers = ({ layers }) => layers.map(({ key, ...layer }) => <TileLayer key={key} {...layer} />);

export default TileLayers;
