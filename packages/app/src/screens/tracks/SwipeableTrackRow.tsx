import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { TrackActionStep } from "../../components/tracks/TrackActions";
import { Icon, IconButton, Text, Touchable } from "../../components/ui";
import { useTheme } from "../../providers/ThemeProvider";
import type { ListedTrack } from "../../stores/trackStore";
import { RADIUS, SPACING } from "../../theme/tokens";
import { TrackCard } from "./TrackCard";

interface SwipeableTrackRowProps {
  track: ListedTrack;
  onAction: (step: TrackActionStep) => void;
}

/** Screen readers skip this button and reach Delete through the row's menu. */
function DeleteAction({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[styles.deleteAction, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-can-outline" color="onDanger" />
      <Text variant="captionStrong" color="onDanger">
        {t("common.delete")}
      </Text>
    </Touchable>
  );
}

export function SwipeableTrackRow({ track, onAction }: SwipeableTrackRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Swipeable
      // The list recycles rows; the key keeps an open row from reappearing under another track.
      key={track.id}
      overshootRight={false}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
      renderRightActions={(_progress, _translation, swipeable) => (
        <DeleteAction
          onPress={() => {
            swipeable.close();
            onAction("delete");
          }}
        />
      )}
    >
      <TrackCard
        track={track}
        trailing={
          <IconButton
            icon="dots-vertical"
            variant="plain"
            color="mutedText"
            label={t("tracks.actions.open", { name: track.name })}
            onPress={() => onAction("menu")}
          />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  card: { marginHorizontal: SPACING.lg },
  deleteAction: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 88,
    marginLeft: -SPACING.sm,
    marginRight: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
