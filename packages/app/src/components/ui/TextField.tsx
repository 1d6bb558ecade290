import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { getTextStyle } from "../../theme/typography";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle("body", fontScale);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="mutedText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.mutedText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            fontFamily,
            fontSize,
            color: colors.text,
            backgroundColor: colors.mutedSurface,
            borderColor: error === undefined ? validBorderColor : colors.danger,
          },
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: TOUCH_SIZE.regular,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
