import { Platform, StyleSheet, Text, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, spacing, type } from "../../../styles/theme";
import Icon from "../../common/Icon";
import RoundButton from "../../common/RoundButton";
import Tappable from "../../common/Tappable";

const SWIPES = Platform.OS !== "web";

/** A list row with `button` at its right. `removal` (`{ icon, text, label, onPress }`) hides behind a swipe; on the web it is a button. */
const RemovableRow = ({ removal: { icon, text, label, onPress }, button, children }) => {
  const row = (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <View>
        {button}
        {!SWIPES && <RoundButton flat testID="row-remove" icon={icon} label={label} onPress={onPress} />}
      </View>
    </View>
  );
  if (!SWIPES) return row;

  const renderRemoval = (progress, translation, { close }) => (
    <Tappable
      testID="row-remove"
      aria-label={label}
      style={styles.removal}
      onPress={() => {
        close();
        onPress();
      }}
    >
      <Icon name={icon} color={colors.onAccent} />
      <Text style={styles.removalText}>{text}</Text>
    </Tappable>
  );
  return (
    <Swipeable testID="row-swipe" overshootRight={false} renderRightActions={renderRemoval}>
      {row}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  removal: {
    minWidth: 96,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    backgroundColor: colors.danger,
  },
  removalText: { ...type.label, color: colors.onAccent },
});

export default RemovableRow;
