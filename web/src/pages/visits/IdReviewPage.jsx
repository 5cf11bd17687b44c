import {Image, Stack, Text} from '@mantine/core';
import {useIdReview} from '@portico/client/govIds';
import {useTranslation} from 'react-i18next';
import {useNavigate, useParams} from 'react-router';
import {
  Avatar,
  Card,
  ChipList,
  DetailRow,
  Page,
  QueryView,
  SplitLayout,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {IdDecisionCard} from './IdDecisionCard.jsx';
import {NumberComparisonForm} from './NumberComparisonForm.jsx';

export function IdReviewPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const listPath = getPath('Security', {tab: 'idReviews'});
  const returnToList = () => navigate(listPath, {replace: true});
  const {query, review, comparison, ...forms} = useIdReview(useParams().id, returnToList);

  const aside = review && (
    <>
      <Card>
        <Stack gap="xs" align="center" ta="center">
          <Avatar name={review.visitorName} imageUri={review.portrait} size={160} />
          <Text component="h2" variant="title">
            {review.visitorName}
          </Text>
          <Text c="dimmed">{review.visitorCompany}</Text>
        </Stack>
        {review.details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
        <NumberComparisonForm {...comparison} />
      </Card>
      <IdDecisionCard {...forms} needsExpiryDate={review.needsExpiryDate} />
    </>
  );
  return (
    <Page title={t('govId.review.title')} subtitle={review?.reasonText} backTo={listPath}>
      <QueryView query={{...query, data: review}}>
        {() => (
          <SplitLayout aside={aside}>
            <Card title={t('govId.review.scanTitle')} description={t('govId.review.auditNote')}>
              <ChipList chips={review.checkChips} />
              {review.scans.map(({uri, label}) => (
                <Image
                  key={label}
                  src={uri}
                  alt={label}
                  fit="contain"
                  mah="34rem"
                  radius="md"
                  bg="var(--portico-neutral-tint)"
                />
              ))}
            </Card>
          </SplitLayout>
        )}
      </QueryView>
    </Page>
  );
}
