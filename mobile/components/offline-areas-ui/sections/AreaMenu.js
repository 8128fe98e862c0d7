import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { colors, radii, sizes, spacing, type } from "../../../styles/theme";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

const ICONS = { verify: "shield-check-outline", rename: "pencil-outline", remove: "delete-outline" };

/** A row of the less common things to do with an area. `onChoose` gets "verify", "rename" or "remove". */
const AreaMenu = ({ onChoose }) => {
  const { t } = useTranslation("offline");
  return (
    <View style={styles.row}>
      {Object.entries(ICONS).map(([action, icon]) => (
        <Tappable
          key={action}
          testID={`area-${action}`}
          aria-label={t(`actions.${action}`)}
          style={styles.item}
          onPress={() => onChoose(action)}
        >
          <Icon name={icon} color={colors.accent} />
          <Text style={type.label}>{t(`actions.${action}`)}</Text>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  item: {
    flexGrow: 1,
    minHeight: sizes.target,
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
});

export default AreaMenu;
