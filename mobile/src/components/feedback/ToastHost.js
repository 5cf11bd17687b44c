import {useIsOffline} from '@portico/client/network';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {ThemeOverride, useTheme} from '../../theme/index.js';
import {HEADER_HEIGHT} from '../headers/HeaderBar.js';
import {NETWORK_BAR_HEIGHT} from './NetworkBar.js';
import {ToastCard} from './ToastCard.js';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG = {
  card: ({isVisible, props, hide}) =>
    isVisible ? <ToastCard {...props} onDismiss={hide} /> : null,
};

/**
 * Toasts appear below the header, where they cover neither the back button nor a main action, and
 * in the opposite scheme, which sets them apart from the cards behind.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const {scheme} = useTheme();
  const isOffline = useIsOffline();
  const barsHeight = HEADER_HEIGHT + (isOffline ? NETWORK_BAR_HEIGHT * fontScale : 0);

  return (
    <ThemeOverride scheme={scheme === 'dark' ? 'light' : 'dark'}>
      <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + barsHeight} />
    </ThemeOverride>
  );
}
