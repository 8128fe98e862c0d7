import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useConnection } from "../../hooks/useConnection";
import { confirm } from "../../services/confirm";
import { readingColumn, spacing } from "../../styles/theme";
import ActionButton from "../common/ActionButton";
import Notice from "../common/Notice";
import ScreenTitle from "../common/ScreenTitle";
import AccountRow from "./elements/AccountRow";

/** Who is signed in, and which server the app talks to. */
const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation("account");
  const { user, wasSignedOut, signOut } = useAccount();
  const { status, serverUrl } = useConnection();

  const askToSignOut = async () => {
    if (await confirm({ title: t("signOut"), message: t("signOutKeeps"), confirmLabel: t("signOut") })) await signOut();
  };

  return (
    <ScrollView contentContainerStyle={readingColumn}>
      <ScreenTitle title={t("screens.Account")} />
      <View style={styles.content}>
        {wasSignedOut && <Notice tone="warning" text={t("sessionEnded")} />}
        {user ? (
          <>
            <AccountRow icon="account" title={user.displayName} text={user.authId} />
            <ActionButton
              testID="account-sign-out"
              variant="outline"
              icon="logout"
              label={t("signOut")}
              onPress={askToSignOut}
            />
          </>
        ) : (
          <>
            <AccountRow icon="account-outline" title={t("visitor")} text={t("benefits")} />
            <ActionButton
              testID="account-sign-in"
              icon="login"
              label={t("signIn")}
              onPress={() => navigation.navigate("SignIn")}
            />
          </>
        )}
        <AccountRow
          icon={status === "offline" ? "cloud-off-outline" : "cloud-outline"}
          title={`${t("server")}: ${t(`connection.${status}`)}`}
          text={serverUrl}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});

export default AccountScreen;
