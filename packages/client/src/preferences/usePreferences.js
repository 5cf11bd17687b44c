import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../services/index.js';
import {selectPreferences} from './preferencesSlice.js';
import {changeLanguage, changeTheme} from './preferencesThunks.js';

export function usePreferences() {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const {language, theme} = useSelector(selectPreferences);
  return {
    language,
    theme,
    setLanguage: value => dispatch(changeLanguage(value)).catch(showError),
    setTheme: value => dispatch(changeTheme(value)).catch(showError),
  };
}
