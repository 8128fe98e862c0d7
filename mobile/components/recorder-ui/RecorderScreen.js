import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useRecorder } from "../../hooks/useRecorder";
import { useWideWindow } from "../../hooks/useWideWindow";
import { colors } from "../../styles/theme";
import StateMessage from "../common/StateMessage";
import FinishForm from "./sections/FinishForm";
import FirstWarnings from "./sections/FirstWarnings";
import RecorderMap from "./sections/RecorderMap";
import RecorderPanel from "./sections/RecorderPanel";

/** Records a track, and then saves or discards it. The recording goes on when the screen is left. */
const RecorderScreen = ({ navigation }) => {
  const { t } = useTranslation("recorder");
  const account = useAccount();
  const { track, isRestored } = useRecorder();
  const isWide = useWideWindow();

  if (!account.isRestored || !isRestored) return <StateMessage state="loading" />;
  if (!account.user) {
    const action = {
      testID: "recorder-sign-in",
      label: t("screens.SignIn"),
      onPress: () => navigation.navigate("SignIn"),
    };
    return <StateMessage state="empty" icon="record-circle-outline" title={t("signIn")} action={action} />;
  }
  if (track?.state === "finished") {
    const showSaved = () => navigation.popTo("Tabs", { screen: "MyTours", params: { tab: "recorded" } });
    return <FinishForm key={track.id} track={track} onSaved={showSaved} />;
  }
  return (
    <View testID="recorder" style={[styles.screen, isWide && styles.wide]}>
      <RecorderMap track={track} />
      <RecorderPanel track={track} isBeside={isWide} />
      <FirstWarnings />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  wide: { flexDirection: "row-reverse" },
});

export default RecorderScreen;
