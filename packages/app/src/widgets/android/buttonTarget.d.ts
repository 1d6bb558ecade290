import "@expo/ui/jetpack-compose";

declare module "@expo/ui/jetpack-compose" {
  interface ButtonProps {
    /** In a widget, the URL that a tap opens. patches/expo-widgets+*.patch adds this behavior. */
    target?: string;
  }
}
