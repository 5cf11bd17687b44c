import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from './useTheme.js';

/** Returns the style sheet that `createStyles(theme)` describes for the current theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
