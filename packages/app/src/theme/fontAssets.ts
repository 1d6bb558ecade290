import { BarlowSemiCondensed_700Bold } from "@expo-google-fonts/barlow-semi-condensed/700Bold";
import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

export const FONT_ASSETS: Record<string, FontSource> = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowSemiCondensed_700Bold,
  ...MaterialCommunityIcons.font,
};
