import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components/index.js';
import {OnboardingProgress} from './OnboardingProgress.js';

export function SetupCard({prompt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {step, screenName, icon, tone, title, message} = prompt;

  return (
    <Card>
      <OnboardingProgress step={step} />
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} isPadded={false} />
      <Button
        label={t('common.continue')}
        isCompact
        onPress={() => navigation.navigate(screenName)}
      />
    </Card>
  );
}
