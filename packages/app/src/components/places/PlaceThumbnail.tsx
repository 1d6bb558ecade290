import type { Place } from "@slipface/catalog";
import { getPlacePicture } from "@slipface/catalog/pictures";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS } from "../../theme/tokens";

/** A decorative square crop of the place's picture. */
export function PlaceThumbnail({ place, size }: { place: Place; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={getPlacePicture(place)}
      recyclingKey={place.id}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.small,
        backgroundColor: colors.mutedSurface,
      }}
    />
  );
}
