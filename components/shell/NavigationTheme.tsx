import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** Gives the navigators the app's colours, which show behind a screen during a transition. */
export function NavigationTheme({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, card, border, text, primary } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card, border, text, primary },
    };
  }, [colors, isDark]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
