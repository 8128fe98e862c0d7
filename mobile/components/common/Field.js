import { StyleSheet, Text, TextInput, View } from "react-native";
import { colors, radii, sizes, spacing, type } from "../../styles/theme";

/** A text input with its label above and its error, or else its hint, below. `trailing` sits inside the box. */
const Field = ({ label, hint, error, trailing, style, ...props }) => (
  <View style={[styles.field, style]}>
    <Text style={type.label}>{label}</Text>
    <View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.textMuted}
        style={[
          styles.input,
          props.multiline && styles.lines,
          trailing && styles.besideTrailing,
          error && styles.invalid,
        ]}
        {...props}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
    {error ? (
      <Text role="alert" style={styles.error}>
        {error}
      </Text>
    ) : (
      hint && <Text style={type.subtitle}>{hint}</Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    ...type.body,
    minHeight: sizes.roundButton,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
  lines: { minHeight: 2 * sizes.roundButton, paddingVertical: spacing.md, verticalAlign: "top" },
  besideTrailing: { paddingRight: sizes.roundButton },
  trailing: { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "center" },
  invalid: { borderColor: colors.danger },
  error: { ...type.subtitle, color: colors.danger },
});

export default Field;
