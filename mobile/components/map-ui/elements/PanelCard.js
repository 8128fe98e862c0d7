import { use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { colors, spacing, type } from "../../../styles/theme";
import RoundButton from "../../common/RoundButton";
import { SheetBodyContext } from "./MapSheet";

/** The frame of the map's cards: a `title` and `subtitle` (or a whole `heading`), scrolling children and a `footer`. */
const PanelCard = ({ title, subtitle, heading, footer, onClose, testID, children }) => {
  const { t } = useTranslation();
  return (
    <View testID={testID} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          {heading ?? (
            <Text role="heading" style={type.title}>
              {title}
            </Text>
          )}
          {subtitle && <Text style={type.subtitle}>{subtitle}</Text>}
        </View>
        {onClose && <RoundButton flat testID="panel-close" icon="close" label={t("close")} onPress={onClose} />}
      </View>
      <ScrollView ref={use(SheetBodyContext)} tabIndex={0} style={styles.body} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingBottom: spacing.xs },
  header: { flexDirection: "row", padding: spacing.xs, paddingLeft: spacing.lg, paddingBottom: 0 },
  heading: { flex: 1, gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm + 2 },
  body: { flexGrow: 0, marginHorizontal: spacing.lg, borderTopWidth: 1, borderColor: colors.line },
  content: { gap: spacing.md, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default PanelCard;
