import L from "leaflet";
import { use, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import { fromLeaflet, LeafletMapContext, toLeaflet } from "./leafletMap";

// Leaflet stacks markers by their height on the screen, in pixels, plus this offset.
const Z_INDEX_STEP = 10_000;

const useLayer = create => {
  const map = use(LeafletMapContext);
  const [layer] = useState(create);
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  return layer;
};

const usePath = (create, { color, width, fill, dashArray }) => {
  const path = useLayer(() => create({ interactive: false, fill: Boolean(fill), fillOpacity: 1 }));
  useEffect(() => {
    path.setStyle({ color, weight: width, fillColor: fill, dashArray, lineCap: dashArray ? "butt" : "round" });
  }, [path, color, width, fill, dashArray]);
  return path;
};

export const MapLine = ({ positions, color, width, dash }) => {
  const line = usePath(options => L.polyline([], options), { color, width, dashArray: dash?.join(" ") });
  useEffect(() => void line.setLatLngs(positions.map(toLeaflet)), [line, positions]);
  return null;
};

export const MapPolygon = ({ positions, holes, ...look }) => {
  const polygon = usePath(options => L.polygon([], options), look);
  useEffect(
    () => void polygon.setLatLngs([positions, ...(holes ?? [])].map(ring => ring.map(toLeaflet))),
    [polygon, positions, holes]
  );
  return null;
};

export const MapCircle = ({ center: [lon, lat], radiusM, color, fill }) => {
  const create = options => L.circle([lat, lon], { ...options, radius: radiusM, className: "map-circle" });
  const circle = usePath(create, { color, fill, width: 1 });
  useEffect(() => void circle.setLatLng([lat, lon]).setRadius(radiusM), [circle, lon, lat, radiusM]);
  return null;
};

export const MapMarker = ({
  position: [lon, lat],
  size,
  anchor,
  rotation,
  zIndex,
  label,
  testID,
  onPress,
  onDrop,
  children,
}) => {
  const [content] = useState(() => document.createElement("div"));
  const marker = useLayer(() =>
    L.marker([lat, lon], {
      icon: L.divIcon({
        html: content,
        className: "",
        iconSize: [size.width, size.height],
        iconAnchor: [size.width * anchor.x, size.height * anchor.y],
      }),
      interactive: Boolean(onPress),
      keyboard: Boolean(onPress),
      draggable: Boolean(onDrop),
      zIndexOffset: zIndex * Z_INDEX_STEP,
    })
  );
  const press = useEffectEvent(() => onPress?.());
  const drop = useEffectEvent(() => onDrop(fromLeaflet(marker.getLatLng())));

  useEffect(() => {
    marker.on("click", () => press());
    marker.on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press());
    marker.on("dragend", () => drop());
    // The map would take a slow drag for a long press.
    if (marker.options.draggable) marker.on("mousedown contextmenu", L.DomEvent.stopPropagation);
  }, [marker]);
  useEffect(() => void marker.setLatLng([lat, lon]), [marker, lon, lat]);
  useEffect(() => {
    const element = marker.getElement();
    if (testID) element.dataset.testid = testID;
    if (!label) return;
    element.ariaLabel = label;
    element.role ??= "img";
  }, [marker, label, testID]);

  const turn = rotation !== undefined && { transform: [{ rotate: `${rotation}deg` }] };
  return createPortal(
    <View aria-hidden style={[size, turn]}>
      {children}
    </View>,
    content
  );
};
