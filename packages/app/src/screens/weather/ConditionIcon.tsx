import { classifyCondition, type ConditionKind } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { Icon, type IconName } from "../../components/ui";
import type { ColorName } from "../../theme/colors";

interface IconStyle {
  name: IconName;
  color: ColorName;
}

const DAY_ICONS: Record<ConditionKind, IconStyle> = {
  clear: { name: "white-balance-sunny", color: "warning" },
  partlyCloudy: { name: "weather-partly-cloudy", color: "mutedText" },
  cloudy: { name: "weather-cloudy", color: "mutedText" },
  fog: { name: "weather-fog", color: "mutedText" },
  haze: { name: "weather-hazy", color: "mutedText" },
  rain: { name: "weather-pouring", color: "mutedText" },
  snow: { name: "weather-snowy", color: "mutedText" },
  wind: { name: "weather-windy", color: "warningText" },
  dust: { name: "weather-dust", color: "warningText" },
  thunderstorm: { name: "weather-lightning-rainy", color: "warningText" },
  unknown: { name: "thermometer", color: "mutedText" },
};

const NIGHT_ICONS: Record<ConditionKind, IconStyle> = {
  ...DAY_ICONS,
  clear: { name: "weather-night", color: "mutedText" },
  partlyCloudy: { name: "weather-night-partly-cloudy", color: "mutedText" },
};

interface ConditionIconProps {
  condition: string;
  isNight?: boolean;
  size?: number;
}

export function ConditionIcon({
  condition,
  isNight = false,
  size = 26,
}: ConditionIconProps): ReactNode {
  const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
  return <Icon {...icons[classifyCondition(condition)]} size={size} />;
}
