import {COLORS} from '../theme/index.js';

/** Returns the Portico mark, which keeps its colours in the dark theme. */
export function createMarkSvg() {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="13" fill="${COLORS.light.primary}"/>
    <path d="M12.5 38V21.5a11.5 11.5 0 0 1 23 0V38" fill="none" stroke="#FFFFFF" stroke-width="3.4" stroke-linecap="round"/>
    <circle cx="24" cy="24" r="4.2" fill="#FFFFFF"/>
    <path d="M18 39.5v-2a6 6.5 0 0 1 12 0v2z" fill="#A5D5FF"/>
  </svg>`;
}
