import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, DividedList, Section } from "../../components/ui";
import { SPACING } from "../../theme/tokens";

/** A labeled card of list rows. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
