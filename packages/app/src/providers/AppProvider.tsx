import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { startSession } from "../services/startSession";
import { AppContext, type AppDependencies } from "./AppContext";
import { ThemeProvider } from "./ThemeProvider";

interface AppProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProvider({ dependencies, children }: AppProviderProps): ReactNode {
  const { services } = dependencies;
  const { display } = services.devices;
  const appearance = useStore(services.stores.settings, (settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  // A change of the system text size arrives as a change of dimensions.
  useWindowDimensions();

  useEffect(() => startSession(services), [services]);
  useEffect(() => display.setAppearance(appearance), [display, appearance]);

  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={services.i18n}>
        <ThemeProvider isDark={isDark} fontScale={display.getFontScale()}>
          <StatusBar style={isDark ? "light" : "dark"} />
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
