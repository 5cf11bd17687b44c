import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../../theme/index.js';
import {KioskDial} from './KioskDial.js';
import {KioskStage} from './KioskStage.js';
import {useKioskLayout} from './useKioskLayout.js';

export function CheckingView({kiosk: {flow}}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {visualSize} = useKioskLayout();
  return (
    <KioskStage
      title={t(`kiosk.checking.${flow.step}`)}
      message={t('kiosk.checking.message')}
      visual={
        <KioskDial size={visualSize} color="primary">
          <ActivityIndicator size="large" color={colors.onPrimary} />
        </KioskDial>
      }
    />
  );
}
