import {Stack} from '@mantine/core';
import {describeGovId} from '@portico/client/govIds';
import {useIdNextStep} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DetailsCard,
  ListRow,
  ResultView,
  RowList,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function GovIdStatus({govId}) {
  const {t} = useTranslation();
  const {result, title, message, details, reviews, needsScan, scanLabel} = describeGovId(govId);
  const nextStep = useIdNextStep(needsScan);
  const scanAction = {label: scanLabel, to: getPath('GovId', {view: 'form'})};
  const continueAction = {
    label: nextStep.label,
    to: getPath(nextStep.isBooking ? 'BookVisit' : 'Visits'),
  };

  return (
    <>
      <Card>
        <Stack gap="sm" w="100%" maw="28rem" mx="auto">
          <ResultView status={result} title={title} message={message} />
          <ActionButton size="lg" {...(needsScan ? scanAction : continueAction)} />
          <ActionButton variant="subtle" {...(needsScan ? continueAction : scanAction)} />
        </Stack>
      </Card>
      <DetailsCard details={details} />
      {reviews.length > 0 && (
        <Card title={t('govId.reviewsTitle')}>
          <RowList>
            {reviews.map(({orgId, ...review}) => (
              <ListRow key={orgId} {...review} />
            ))}
          </RowList>
        </Card>
      )}
    </>
  );
}
