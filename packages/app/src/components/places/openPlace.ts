import type { Place } from "@slipface/catalog";
import { router } from "expo-router";
import { Keyboard } from "react-native";

export function openPlace({ id }: Place): void {
  Keyboard.dismiss();
  router.navigate(`/place/${id}`);
}
