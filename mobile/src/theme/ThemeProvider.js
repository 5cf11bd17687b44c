import {usePreferences} from '@portico/client/preferences';
import {useColorScheme} from 'react-native';
import {ThemeOverride} from './ThemeOverride.js';

export function ThemeProvider({children}) {
  const {theme} = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeOverride scheme={theme === 'system' ? systemScheme : theme}>{children}</ThemeOverride>
  );
}
