export {ThemeOverride} from './ThemeOverride.js';
export {ThemeProvider} from './ThemeProvider.js';
export {CONTENT_WIDTH_STYLE, MAX_FONT_SCALE} from './themes.js';
export {useStyles} from './useStyles.js';
export {useTheme} from './useTheme.js';
