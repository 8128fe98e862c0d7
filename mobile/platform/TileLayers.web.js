import { isCovered } from "@alpine-tours/core/tiles/coverage.js";
import { MAX_ZOOM } from "@alpine-tours/core/tiles/grid.js";
import L from "leaflet";
import { useEffect, useEffectEvent } from "react";

// Leaflet keeps a tile hidden if it reports an error, which lets the layer beneath show.
const StoredLayer = L.GridLayer.extend({
  createTile(tile, done) {
    const image = document.createElement("img");
    image.alt = "";
    const finish = error => {
      URL.revokeObjectURL(image.src);
      done(error, image);
    };
    image.onload = () => finish(null);
    image.onerror = finish;
    this.options.loadTile(tile).then(blob => {
      if (blob) image.src = URL.createObjectURL(blob);
      else done(new Error("Not downloaded"), image);
    }, finish);
    return image;
  },
});

// The server has no tiles beyond its regions, so none are asked for.
const UrlLayer = L.TileLayer.extend({
  _isValidTile(tile) {
    const { regions } = this.options;
    return L.TileLayer.prototype._isValidTile.call(this, tile) && (!regions || isCovered(regions, tile));
  },
});

const createLayer = ({ kind, urlTemplate, loadTile, regions, zIndex, maximumNativeZ = MAX_ZOOM }) => {
  const options = { zIndex, maxNativeZoom: maximumNativeZ, className: `tiles-${kind}`, noWrap: true };
  return loadTile ? new StoredLayer({ ...options, loadTile }) : new UrlLayer(urlTemplate, { ...options, regions });
};

const TileLayer = ({ layer, map }) => {
  const create = useEffectEvent(() => createLayer(layer));
  useEffect(() => {
    const mounted = create().addTo(map);
    return () => {
      mounted.remove();
    };
  }, [map]);
  return null;
};

/** Mounts the layers of useTileStack on a Leaflet map. A layer is made anew only when its key changes. */
const TileLayers = ({ layers, map }) => layers.map(layer => <TileLayer key={layer.key} layer={layer} map={map} />);

export default TileLayers;
