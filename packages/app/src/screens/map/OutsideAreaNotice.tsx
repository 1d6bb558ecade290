import { AREA_BOUNDS, WEATHER_POINT } from "@slipface/catalog";
import { isInsideBounds } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Notice } from "../../components/ui";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";

export function OutsideAreaNotice({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { formatOffset } = useFormatter();
  const { fix, offset } = useOffsetTo(WEATHER_POINT);
  if (!fix || isInsideBounds(fix, AREA_BOUNDS)) return null;
  return (
    <Notice
      tone="neutral"
      icon="map-marker-off-outline"
      title={t("map.outsideTitle")}
      message={t("map.outsideMessage", { offset: formatOffset(offset).text })}
      style={style}
    />
  );
}
