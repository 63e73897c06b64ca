import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

/** Follows the device's light or dark setting, with one subscription for the whole tree. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
