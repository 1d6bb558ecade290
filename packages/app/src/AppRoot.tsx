import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { reloadAppAsync } from "expo";
import type { AppDependencies } from "./providers/AppContext";
import { AppProvider } from "./providers/AppProvider";
import { ThemeProvider } from "./providers/ThemeProvider";
import { ErrorScreen } from "./screens/errors/ErrorScreen";
import { FirstLaunchGate } from "./screens/firstLaunch/FirstLaunchGate";
import { FONT_ASSETS } from "./theme/fontAssets";

interface AppRootProps {
  dependenciesPromise: Promise<AppDependencies>;
  /** The route tree. */
  children: ReactNode;
}

function StartupError({ error }: { error: unknown }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeProvider isDark={useColorScheme() === "dark"} fontScale={fontScale}>
      <ErrorScreen error={error} retry={reloadAppAsync} />
    </ThemeProvider>
  );
}

/** Keeps the splash screen up until the fonts and services are ready, then renders the app. */
export function AppRoot({ dependenciesPromise, children }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<PromiseSettledResult<AppDependencies> | null>(null);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([dependenciesPromise]).then(([result]) => setStartup(result));
  }, [dependenciesPromise]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {startup.status === "fulfilled" ? (
          <AppProvider dependencies={startup.value}>
            <FirstLaunchGate>{children}</FirstLaunchGate>
          </AppProvider>
        ) : (
          <StartupError error={startup.reason as unknown} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
