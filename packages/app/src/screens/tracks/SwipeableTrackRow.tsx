import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { TrackActionStep } from "../../components/tracks/TrackActions";
import { TrackCard } from "../../components/tracks/TrackCard";
import { Icon, IconButton, Text, Touchable } from "../../components/ui";
import { useTheme } from "../../providers/ThemeProvider";
import type { ListedTrack } from "../../stores/trackStore";
import { RADIUS, SPACING } from "../../theme/tokens";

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
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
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
        isDisabled={isSwiped}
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
    // One point inside the card's edge, or red would show through its antialiased corners.
    marginRight: SPACING.lg + 1,
    marginVertical: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
