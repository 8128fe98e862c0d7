import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { spacing } from "../../styles/theme";
import ActionButton from "../common/ActionButton";

/** Puts Save in the header while the editor is shown. Memoise `onPress`. */
export const useSaveButton = (testID, onPress) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = () => <ActionButton testID={testID} label={t("save")} style={styles.save} onPress={onPress} />;
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, onPress, t, testID]);
};

const styles = StyleSheet.create({
  // A phone's header has a margin of its own.
  save: { marginRight: Platform.select({ web: spacing.md }) },
});
