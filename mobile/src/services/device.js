import {getUniqueId} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';

export const device = {
  getLanguage: () => getLocales()[0].languageTag,
  getTimeZone,
  getUniqueId,
};
