import {describeGovId} from '@portico/client/govIds';
import {useIdNextStep} from '@portico/client/visits';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailsCard,
  ListCard,
  ListRow,
  ResultView,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {OnboardingProgress} from './OnboardingProgress.js';

export function GovIdStatus({govId, onScan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {result, title, message, details, reviews, needsScan, scanLabel} = describeGovId(govId);
  const nextStep = useIdNextStep(needsScan);

  const scanAction = {label: scanLabel, onPress: onScan};
  const continueAction = {
    label: nextStep.label,
    onPress: () => (nextStep.isBooking ? navigation.replace('BookVisit') : navigation.goBack()),
  };
  const footer = (
    <>
      <Button {...(needsScan ? scanAction : continueAction)} />
      <Button {...(needsScan ? continueAction : scanAction)} variant="text" isCompact />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('govId.title')} />} footer={footer}>
      <OnboardingProgress step="id" />
      <ResultView status={result} title={title} message={message}>
        <DetailsCard details={details} />
        {reviews.length > 0 && (
          <ListCard>
            {reviews.map(({orgId, ...review}) => (
              <ListRow key={orgId} {...review} />
            ))}
          </ListCard>
        )}
      </ResultView>
    </Screen>
  );
}
