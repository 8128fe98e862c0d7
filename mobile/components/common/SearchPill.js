import { MAX_QUERY_LENGTH } from "@alpine-tours/core/search/match.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, floating, radii, sizes, spacing, type } from "../../styles/theme";
import Icon from "./Icon";
import RoundButton from "./RoundButton";

/** The search field, with a button that clears it. Other props go to the TextInput. */
const SearchPill = ({ value, onChangeText, placeholder, onFocus, onBlur, style, testID, ...props }) => {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, isFocused && styles.focused, style]}>
      <Icon name="map-marker" color={colors.accent} />
      <TextInput
        testID={testID}
        value={value}
        onChangeText={onChangeText}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {value !== "" && (
        <RoundButton flat icon="close" label={t("clear")} testID={`${testID}-clear`} onPress={() => onChangeText("")} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    ...floating,
    minHeight: sizes.searchPill,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  // The pill's border shows the focus in place of the browser's ring.
  input: { ...type.body, flex: 1, minWidth: 0, minHeight: sizes.target, outlineStyle: "solid", outlineWidth: 0 },
});

export default SearchPill;
