import {useOwnVisit} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  ConfirmationSheet,
  DetailsCard,
  DetailSkeleton,
  IconDisc,
  Notice,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '../../components/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.js';
import {OwnVisitActions} from './OwnVisitActions.js';

export function VisitDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {id} = route.params;
  const {query, visit, cancellation, checkOut} = useOwnVisit(id);
  const idAction = {
    label: t('govId.add'),
    onPress: () => navigation.navigate('GovId', {view: 'form'}),
  };
  const cardButton = (
    <Button
      label={t('visits.actions.showCard')}
      icon="qrcode"
      onPress={() => navigation.navigate('VisitCard', {id})}
    />
  );

  return (
    <Screen
      header={<StackHeader title={visit?.organisationName ?? t('visits.visit')} />}
      footer={visit?.qrPayload && cardButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <Card>
              <Column gap="xs" align="center">
                <IconDisc icon={visit.icon} tone={visit.tone} size={56} />
                <Text role="heading" variant="title" align="center">
                  {visit.title}
                </Text>
                <Text color="textSecondary" align="center">
                  {visit.message}
                </Text>
              </Column>
            </Card>
            {visit.notice && <Notice {...visit.notice} action={visit.notice.needsId && idAction} />}
            <DetailsCard details={visit.details} />
            <OwnVisitActions
              visit={visit}
              onCancel={cancellation.open}
              onCheckOut={checkOut.open}
            />
            <ApprovalProgress progress={visit.progress} />
          </>
        )}
      </QueryView>
      <ConfirmationSheet confirmation={cancellation} />
      <ConfirmationSheet confirmation={checkOut} />
    </Screen>
  );
}
