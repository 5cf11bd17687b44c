import {createContext} from 'react';
import {THEMES} from './themes.js';

export const ThemeContext = createContext(THEMES.light);
