import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_COLORS = { thumbColor: "#ffffff", activeThumbColor: "#ffffff" };

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, because the switch alone is too small for a glove. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ true: colors.primary, false: colors.mutedText }}
              {...THUMB_COLORS}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
