import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/index.js';
import {BrandHeader} from './BrandHeader.js';

/** Gives an account that has no tabs a way to Settings, and so to sign-out and deletion. */
export function OnboardingHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <BrandHeader
      trailing={
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('navigation.screens.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
