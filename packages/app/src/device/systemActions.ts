import { setStringAsync } from "expo-clipboard";
import { Linking, Share } from "react-native";
import type { SystemActions } from "../services/devices";

export const systemActions: SystemActions = {
  async shareText(text) {
    // expo-sharing takes only files.
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};
