import { useHeaderHeight } from "@react-navigation/elements";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readingColumn, sizes, spacing } from "../../styles/theme";

/** A scrolling page under the stack's header, whose fields stay clear of the keyboard and the home bar. */
const FormPage = ({ children }) => {
  const headerHeight = useHeaderHeight();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...readingColumn, maxWidth: sizes.panel + 2 * spacing.lg, gap: spacing.xl, padding: spacing.lg },
});

export default FormPage;
