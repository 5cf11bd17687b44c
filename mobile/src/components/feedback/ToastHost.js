import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useTheme} from '../../theme/index.js';
import {ToastCard} from './ToastCard.js';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG = {
  card: ({isVisible, props, hide}) =>
    isVisible ? <ToastCard {...props} onDismiss={hide} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {spacing} = useTheme();
  return <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}
