import {useComputedColorScheme} from '@mantine/core';
import {COLORS} from '@portico/client/theme';

/** The current scheme's colour values, for artwork that cannot read CSS variables. */
export function useColors() {
  return COLORS[useComputedColorScheme('light', {getInitialValueInEffect: false})];
}
