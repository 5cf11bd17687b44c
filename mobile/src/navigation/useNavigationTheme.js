import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../theme/index.js';

export function useNavigationTheme() {
  const {scheme, colors} = useTheme();

  return useMemo(() => {
    const {primary, background, text, border, surface, danger} = colors;
    return {
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {primary, background, text, border, card: surface, notification: danger},
    };
  }, [scheme, colors]);
}
