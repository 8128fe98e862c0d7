import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { spacing } from "../../styles/theme";

/** Text in the list grows with the system's setting up to this factor. */
export const MAX_FONT_SCALE = 2;
export const TITLE_LINE = 20;
export const DETAIL_LINE = 20;

const HEADER_LINE = 20;
// The width, in units of normal text, from which the marks and the figures each fit one line.
const ONE_LINE_WIDTH = 340;

/** Rows all have one height, so that the list can jump to any of them exactly. It follows the text size. */
export const useRowMetrics = () => {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
    const isTight = width / scale < ONE_LINE_WIDTH;
    const titleLines = width / scale < 260 ? 3 : 2;
    const textHeight = titleLines * TITLE_LINE + (isTight ? 4 : 2) * DETAIL_LINE;
    return {
      isTight,
      titleLines,
      rowHeight: Math.ceil(textHeight * scale) + 2 * spacing.sm,
      headerHeight: Math.ceil(HEADER_LINE * scale) + spacing.sm,
    };
  }, [width, fontScale]);
};
