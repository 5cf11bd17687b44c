export const COLORS = {
  light: {
    background: '#F1F3F6',
    surface: '#FFFFFF',
    border: '#E3E3ED',
    text: '#16202B',
    textSecondary: '#566070',
    primary: '#006EC2',
    primaryTint: '#E8F2FB',
    success: '#0B7A43',
    successTint: '#E3F6EC',
    danger: '#C2302A',
    dangerTint: '#FDECEA',
    warning: '#8A5A00',
    warningTint: '#FFF3D6',
    accent: '#5B46C7',
    accentTint: '#EFECFD',
    neutral: '#566070',
    neutralTint: '#EBEDF2',
    onPrimary: '#FFFFFF',
  },
  dark: {
    background: '#040B11',
    surface: '#0D1B2A',
    border: '#22344A',
    text: '#EBEBF0',
    textSecondary: '#A4ADBA',
    primary: '#5BB0F5',
    primaryTint: '#10304D',
    success: '#4BCE97',
    successTint: '#0F3326',
    danger: '#FF8F87',
    dangerTint: '#3D1A1A',
    warning: '#F5CD47',
    warningTint: '#382C0B',
    accent: '#B8ACF6',
    accentTint: '#262050',
    neutral: '#A4ADBA',
    neutralTint: '#1A2A3D',
    onPrimary: '#040B11',
  },
};

/** Each tone names a colour and, with the suffix `Tint`, its background. */
export const TONES = ['primary', 'success', 'danger', 'warning', 'accent', 'neutral'];

export const TYPE_SCALE = {
  display: {family: 'Poppins', weight: 600, size: 26, lineHeight: 34},
  title: {family: 'Poppins', weight: 600, size: 20, lineHeight: 28},
  heading: {family: 'Poppins', weight: 600, size: 16, lineHeight: 24},
  label: {family: 'Poppins', weight: 500, size: 15, lineHeight: 22},
  smallLabel: {family: 'Poppins', weight: 500, size: 12, lineHeight: 16},
  body: {family: 'Nunito', weight: 400, size: 15, lineHeight: 22},
  caption: {family: 'Nunito', weight: 400, size: 13, lineHeight: 18},
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {card: 16, control: 12, pill: 999};
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_TARGET = 44;
