import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { ModalFrame } from "./ModalFrame";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked buttons, the main action first. */
  actions: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** A question that interrupts the rider. It is shown for as long as it is mounted. */
export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactNode {
  return (
    <ModalFrame onClose={onClose} style={styles.frame}>
      <Card style={styles.card}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="mutedText">{message}</Text>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  card: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "90%",
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: RADIUS.panel,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
