import {useTranslation} from 'react-i18next';
import {THEMES, usePreferences} from '../preferences/index.js';

// Each language is named in itself, so that a person can find theirs from any other.
const LANGUAGE_OPTIONS = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
];

/**
 * `{language, theme}`, each as the `{label, options, value, onChange}` of a choice control.
 * `otherLanguage` is the `{value, label}` of the language that is not selected.
 */
export function useAppearanceSettings() {
  const {t} = useTranslation();
  const {language, theme, setLanguage, setTheme} = usePreferences();
  return {
    language: {
      label: t('settings.language'),
      options: LANGUAGE_OPTIONS,
      value: language,
      onChange: setLanguage,
    },
    otherLanguage: LANGUAGE_OPTIONS.find(option => option.value !== language),
    theme: {
      label: t('settings.theme'),
      options: THEMES.map(value => ({value, label: t(`settings.themes.${value}`)})),
      value: theme,
      onChange: setTheme,
    },
  };
}
