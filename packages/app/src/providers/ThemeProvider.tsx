import { createContext, use, useMemo, type ReactNode } from "react";
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "../theme/colors";

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  /** The system text size as a multiple of the default. */
  fontScale: number;
}

const ThemeContext = createContext<Theme>({ colors: LIGHT_COLORS, isDark: false, fontScale: 1 });

/** Bars and controls over the map grow only this much, so that the map stays visible. */
const MAX_OVERLAY_FONT_SCALE = 1.3;

interface ThemeProviderProps {
  isDark: boolean;
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ isDark, fontScale, children }: ThemeProviderProps): ReactNode {
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, fontScale }),
    [isDark, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Limits the text size of content that cannot scroll. */
export function OverlayFontScale({ children }: { children: ReactNode }): ReactNode {
  const { isDark, fontScale } = useTheme();
  return (
    <ThemeProvider isDark={isDark} fontScale={Math.min(fontScale, MAX_OVERLAY_FONT_SCALE)}>
      {children}
    </ThemeProvider>
  );
}
