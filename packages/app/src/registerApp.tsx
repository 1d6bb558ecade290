import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ComponentType, type ReactNode } from "react";
import { AppRoot } from "./AppRoot";
import type { AppDependencies } from "./providers/AppContext";
import { routeContext } from "./routeContext";

/** Renders the route tree with what an entry point passes in. `Wrapper` encloses the whole interface. */
export function registerApp(
  dependenciesPromise: Promise<AppDependencies>,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <Wrapper>
        <AppRoot dependenciesPromise={dependenciesPromise}>
          <ExpoRoot context={routeContext} />
        </AppRoot>
      </Wrapper>
    );
  });
}
