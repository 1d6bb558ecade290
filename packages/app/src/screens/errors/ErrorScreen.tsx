import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button, EmptyState, Text } from "../../components/ui";
import { errors } from "../../i18n/en/errors";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

interface ErrorScreenProps {
  error: unknown;
  retry: () => unknown;
}

/** It reads its strings directly, because it also reports a start-up that failed before i18next existed. */
export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="wrench-outline" title={errors.crashTitle} message={errors.crashMessage}>
          <Button icon="refresh" label={errors.retry} onPress={retry} />
          <Text selectable variant="caption" color="mutedText" align="center">
            {String(error)}
          </Text>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
