import {ThemeContext} from './ThemeContext.js';
import {THEMES} from './themes.js';

export function ThemeOverride({scheme, children}) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
