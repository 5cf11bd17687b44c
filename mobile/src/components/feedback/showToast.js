import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message, tone = 'success', title) {
  Toast.show({type: 'card', props: {message, tone, title}});
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
