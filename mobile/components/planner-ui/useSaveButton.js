import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { spacing } from "../../styles/theme";
import ActionButton from "../common/ActionButton";
import SosButton from "../emergency-ui/elements/SosButton";

/** Puts SOS and Save in the header while the editor is shown. Memoise `onPress`. */
export const useSaveButton = (testID, onPress) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = () => (
      <View style={styles.buttons}>
        <SosButton inHeader />
        <ActionButton testID={testID} label={t("save")} onPress={onPress} />
      </View>
    );
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, onPress, t, testID]);
};

const styles = StyleSheet.create({
  // A phone's header has a margin of its own.
  buttons: { flexDirection: "row", alignItems: "center", marginRight: Platform.select({ web: spacing.md }) },
});
