import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon, IconButton } from "../ui";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { getTextStyle } from "../../theme/typography";

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle("body", fontScale);
  const borderColor = isFocused ? colors.primary : colors.mutedSurface;
  return (
    <View style={[styles.field, { backgroundColor: colors.mutedSurface, borderColor }]}>
      <Icon name="magnify" color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="mutedText"
          label={t("places.search.clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
