export const TONE_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  accent: 'information-outline',
  neutral: 'information-outline',
};
