import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryTint }]}>
      <Icon name={icon} color="onPrimaryTint" />
    </View>
  );
}

export function IconParagraph({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title?: string;
  text: string;
}): ReactNode {
  return (
    <View style={styles.paragraph}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
        )}
        <Text>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm, borderRadius: RADIUS.small },
  paragraph: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  text: { flex: 1, alignSelf: "center" },
});
