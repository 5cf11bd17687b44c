import {useWelcomeHighlights} from '@portico/client/auth';
import {selectServerUrl, useIsSessionExpired} from '@portico/client/session';
import {useAppearanceSettings} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, ListCard, ListRow, Notice, PageIntro, Screen} from '../../components/index.js';
import {BrandHeader} from './BrandHeader.js';

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const highlights = useWelcomeHighlights();
  const isSessionExpired = useIsSessionExpired();
  const serverUrl = useSelector(selectServerUrl);
  const {language, otherLanguage} = useAppearanceSettings();

  function openNextScreen(nextScreen) {
    if (serverUrl) navigation.navigate(nextScreen);
    else navigation.navigate('ServerAddress', {nextScreen});
  }

  const languageButton = (
    <Button
      label={otherLanguage.label}
      icon="translate"
      variant="text"
      isCompact
      onPress={() => language.onChange(otherLanguage.value)}
    />
  );
  const footer = (
    <>
      <Button label={t('auth.welcome.start')} onPress={() => openNextScreen('Email')} />
      <Button
        label={t('auth.welcome.pairKiosk')}
        variant="text"
        isCompact
        onPress={() => openNextScreen('KioskPairing')}
      />
    </>
  );

  return (
    <Screen header={<BrandHeader trailing={languageButton} />} footer={footer} isCentred>
      {isSessionExpired && <Notice tone="warning" message={t('auth.sessionExpired')} />}
      <PageIntro
        illustration="welcome"
        title={t('auth.welcome.tagline')}
        message={t('auth.welcome.message')}
      />
      <ListCard>
        {highlights.map(({key, ...highlight}) => (
          <ListRow key={key} {...highlight} />
        ))}
      </ListCard>
    </Screen>
  );
}
