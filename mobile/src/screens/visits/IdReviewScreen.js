import {useIdReview} from '@portico/client/govIds';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  ChipList,
  DateField,
  DetailRow,
  DetailSkeleton,
  FormError,
  ListRow,
  Notice,
  QueryView,
  Screen,
  StackHeader,
  SubmitButton,
  Text,
  TextField,
} from '../../components/index.js';
import {IdReviewButtons} from './IdReviewButtons.js';
import {ScanViewer} from './ScanViewer.js';

export function IdReviewScreen({navigation, route}) {
  const {t} = useTranslation();
  const {query, review, comparison, ...forms} = useIdReview(route.params.id, navigation.goBack);

  return (
    <Screen
      header={<StackHeader title={t('govId.review.title')} subtitle={review?.reasonText} />}
      footer={review && <IdReviewButtons {...forms} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <Card>
              <ListRow
                leading={<Avatar name={review.visitorName} imageUri={review.portrait} size={120} />}
                title={review.visitorName}
                subtitle={review.visitorCompany}
                isPadded={false}
              />
              <ChipList chips={review.checkChips} />
            </Card>
            {review.scans.map(scan => (
              <ScanViewer key={scan.label} {...scan} />
            ))}
            <Card>
              {review.details.map(detail => (
                <DetailRow key={detail.label} {...detail} />
              ))}
              {review.needsExpiryDate && (
                <DateField
                  form={forms.verificationForm}
                  name="expiryDate"
                  label={t('govId.expiryDate')}
                  hint={t('govId.review.expiryHint')}
                />
              )}
              <TextField
                form={comparison.form}
                name="idNumber"
                label={t('govId.review.scanNumber')}
                hint={t('govId.review.scanNumberHint')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
              {comparison.notice && <Notice {...comparison.notice} />}
              <FormError form={comparison.form} />
              <SubmitButton
                form={comparison.form}
                label={t('govId.review.compare')}
                variant="tonal"
                isCompact
              />
            </Card>
            <Text variant="caption" color="textSecondary" align="center">
              {t('govId.review.auditNote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
