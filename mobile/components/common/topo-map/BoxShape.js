import { memo, useMemo } from "react";
import { MapPolygon } from "../../../platform/mapShapes";
import { colors } from "../../../styles/theme";

const FILL_ALPHA = "1F";

const BoxShape = ({ bbox: [west, south, east, north], color, filled = false }) => {
  const corners = useMemo(
    () => [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
    [west, south, east, north]
  );
  return (
    <MapPolygon positions={corners} color={color} width={2} fill={filled ? color + FILL_ALPHA : colors.transparent} />
  );
};

export default memo(BoxShape);
