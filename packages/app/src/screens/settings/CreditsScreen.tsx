import { DATA_CREDITS } from "@slipface/catalog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen } from "../../components/layout";
import { Card, Pill, PillRow, Text } from "../../components/ui";
import { SPACING } from "../../theme/tokens";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.credits.title")}>
      {DATA_CREDITS.map(({ subject, credit, date }) => (
        <Card key={subject} style={styles.card}>
          <Text role="heading" variant="bodyStrong">
            {subject}
          </Text>
          <Text variant="caption" color="mutedText">
            {credit}
          </Text>
          <PillRow>
            <Pill icon="calendar-blank-outline" label={date} />
          </PillRow>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
