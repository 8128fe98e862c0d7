import { StyleSheet, View } from "react-native";
import { colors } from "../../../styles/theme";
import CornerHandle from "../elements/CornerHandle";

const CORNERS = ["nw", "ne", "sw", "se"];

/**
 * The picker's rectangle over a map of some `size`. Only its corners take touches; the map moves beneath it.
 * `children` lie beneath the corners, so that none can be lost behind a button.
 */
const SelectionFrame = ({ selection, size, isRefused, onDragCorner, children }) => {
  const { width, height } = size;
  const left = width / 2 + selection.left;
  const top = height / 2 + selection.top;
  const inside = { left, top, width: selection.right - selection.left, height: selection.bottom - selection.top };
  const veil = {
    borderLeftWidth: Math.max(0, left),
    borderTopWidth: Math.max(0, top),
    borderRightWidth: Math.max(0, width - left - inside.width),
    borderBottomWidth: Math.max(0, height - top - inside.height),
  };

  return (
    <View style={styles.overlay}>
      <View style={[styles.veil, veil]} />
      <View testID="selection" style={[styles.frame, isRefused && styles.refused, inside]} />
      {children}
      {CORNERS.map(corner => (
        <CornerHandle
          key={corner}
          corner={corner}
          x={corner[1] === "w" ? left : left + inside.width}
          y={corner[0] === "n" ? top : top + inside.height}
          percent={Math.round((inside.width / width) * 100)}
          onDrag={move => onDragCorner(corner, move)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none", overflow: "hidden" },
  veil: { ...StyleSheet.absoluteFill, pointerEvents: "none", borderColor: colors.scrim, opacity: 0.45 },
  frame: { position: "absolute", pointerEvents: "none", borderWidth: 3, borderColor: colors.accent },
  refused: { borderColor: colors.danger, borderStyle: "dashed" },
});

export default SelectionFrame;
