import {MantineProvider} from '@mantine/core';
import {useColorScheme} from '@mantine/hooks';
import {usePreferences} from '@portico/client/preferences';
import {useEffect} from 'react';
import {resolveCssVariables} from './cssVariables.js';
import {mantineTheme} from './mantineTheme.js';

export function ThemeProvider({children}) {
  const {language, theme} = usePreferences();
  const systemScheme = useColorScheme(undefined, {getInitialValueInEffect: false});

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <MantineProvider
      theme={mantineTheme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme={theme === 'system' ? systemScheme : theme}
    >
      {children}
    </MantineProvider>
  );
}
