import { AREA_BOUNDS } from "@slipface/catalog";
import { parseCoordinateInput } from "@slipface/shared/coordinateInput";
import { isInsideBounds, type LatLon } from "@slipface/shared/geo";
import { formatDecimalDegrees } from "@slipface/shared/units";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Screen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { PositionNotices } from "../../components/location/PositionNotices";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { SpotMap } from "../../components/map/SpotMap";
import {
  Button,
  DividedList,
  ListRow,
  Notice,
  Section,
  Text,
  TextField,
} from "../../components/ui";
import { NewWaypointSheet } from "../../components/waypoints/NewWaypointSheet";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../theme/tokens";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FORMAT_NAMES = ["degrees", "minutes", "seconds", "link"] as const;

function AcceptedFormats(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("waypoints.coordinates.formatsTitle")}>
      <DividedList>
        {FORMAT_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`waypoints.coordinates.formats.${name}.example`)}
            subtitle={t(`waypoints.coordinates.formats.${name}.name`)}
          />
        ))}
      </DividedList>
    </Section>
  );
}

function SpotPreview({ position }: { position: LatLon }): ReactNode {
  const { isWide } = useLayout();
  const coordinates = formatDecimalDegrees(position);
  return (
    <>
      <PositionNotices position={position} />
      {!isWide && isInsideBounds(position, AREA_BOUNDS) ? (
        <View style={styles.map}>
          <SafeAreaInsetsContext value={NO_INSETS}>
            <SpotMap position={position} label={coordinates} />
          </SafeAreaInsetsContext>
        </View>
      ) : (
        <Text variant="heading">{coordinates}</Text>
      )}
      <OffsetCard position={position} />
    </>
  );
}

export function EnterCoordinatesScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  // Half-typed coordinates are always invalid, so an error shows only after a submission.
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const { position, error, correction, name } = parseCoordinateInput(text, AREA_BOUNDS);
  const errorText =
    error &&
    t(`waypoints.coordinates.errors.${error.cause}`, { text: "text" in error ? error.text : "" });

  function changeText(nextText: string): void {
    setText(nextText);
    setIsErrorVisible(false);
  }

  function submitText(): void {
    setIsErrorVisible(true);
    if (!position) return;
    Keyboard.dismiss();
    setIsNaming(true);
  }

  return (
    <Screen
      title={t("waypoints.coordinates.title")}
      sideMap={
        position ? (
          <SpotMap position={position} label={formatDecimalDegrees(position)} />
        ) : (
          <RiderCenteredMap />
        )
      }
      footer={
        <Button
          icon="map-marker-plus"
          label={t("waypoints.coordinates.save")}
          onPress={submitText}
        />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        label={t("waypoints.coordinates.field")}
        value={text}
        error={isErrorVisible && errorText !== null ? errorText : undefined}
        onChangeText={changeText}
        onSubmitEditing={() => setIsErrorVisible(true)}
      />
      {correction && (
        <Notice
          isAlert
          icon="help-circle-outline"
          title={t("waypoints.coordinates.correctionTitle", {
            position: formatDecimalDegrees(correction),
          })}
          message={t("waypoints.coordinates.correctionMessage")}
          action={{
            label: t("waypoints.coordinates.useCorrection"),
            onPress: () => changeText(formatDecimalDegrees(correction)),
          }}
        />
      )}
      {position && !correction ? <SpotPreview position={position} /> : <AcceptedFormats />}
      {position && isNaming && (
        <NewWaypointSheet
          position={position}
          suggestedName={name}
          onCreated={({ id }) => router.replace(`/waypoint/${id}`)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 220, borderRadius: RADIUS.card, overflow: "hidden" },
});
