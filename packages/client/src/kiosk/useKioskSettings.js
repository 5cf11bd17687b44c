import {useTranslation} from 'react-i18next';
import {formatTemperature} from '../format/index.js';
import {useAppearanceSettings} from '../settings/index.js';
import {useKioskDetails} from './useKioskDetails.js';
import {useKioskExit} from './useKioskExit.js';

export function useKioskSettings() {
  const {t} = useTranslation();
  const {tempLimitC} = useKioskDetails();
  const {language} = useAppearanceSettings();
  return {
    temperatureLimit: {label: t('kiosk.settings.limit'), value: formatTemperature(tempLimitC)},
    language,
    exit: useKioskExit(),
  };
}
