import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components/ui";
import { useTheme } from "../../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../../theme/tokens";

/** The file being imported, with its status below the name. */
export function FileCard({
  fileName,
  children,
}: {
  fileName: string;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.nameRow}>
        <View style={[styles.icon, { backgroundColor: colors.mutedSurface }]}>
          <Icon name="file-marker-outline" size={28} />
        </View>
        <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {fileName}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  nameRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.small },
  name: { flex: 1 },
});
