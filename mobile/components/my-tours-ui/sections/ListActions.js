import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useConnection } from "../../../hooks/useConnection";
import { useSync } from "../../../hooks/useOwnTours";
import { colors } from "../../../styles/theme";
import ActionButton from "../../common/ActionButton";

/** The buttons below the list: import a GPX file, and sync now. */
const ListActions = ({ gpxImport }) => {
  const { t } = useTranslation("myTours");
  const { sync, isSyncing } = useSync();
  const isOffline = useConnection().status === "offline";
  const look = { variant: "plain", style: styles.button };
  return (
    <View style={styles.bar}>
      <ActionButton
        {...look}
        testID="import-gpx"
        icon="file-import-outline"
        label={t("actions.import")}
        busy={gpxImport.isBusy}
        onPress={gpxImport.start}
      />
      <ActionButton
        {...look}
        testID="sync-now"
        icon="sync"
        label={t("sync.now")}
        busy={isSyncing}
        disabled={isOffline}
        onPress={sync}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  button: { flexGrow: 1, paddingHorizontal: 0 },
});

export default ListActions;
