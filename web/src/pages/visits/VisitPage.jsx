import {Box, Group, Text} from '@mantine/core';
import {useOwnVisit} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  Card,
  ConfirmDialog,
  DetailsCard,
  IconDisc,
  Notice,
  Page,
  QueryView,
  SplitLayout,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.jsx';
import {OwnVisitActions} from './OwnVisitActions.jsx';

export function VisitPage() {
  const {t} = useTranslation();
  const {query, visit, cancellation, checkOut} = useOwnVisit(useParams().id);
  const idAction = {label: t('govId.add'), to: getPath('GovId', {view: 'form'})};

  function renderVisit() {
    return (
      <SplitLayout aside={<ApprovalProgress progress={visit.progress} />}>
        <Card>
          <Group gap="md" wrap="nowrap" mb="xs">
            <IconDisc icon={visit.icon} tone={visit.tone} size={56} />
            <Box miw={0}>
              <Text component="h2" variant="title">
                {visit.title}
              </Text>
              <Text c="dimmed">{visit.message}</Text>
            </Box>
          </Group>
          {visit.notice && <Notice {...visit.notice} action={visit.notice.needsId && idAction} />}
          <OwnVisitActions visit={visit} onCancel={cancellation.open} onCheckOut={checkOut.open} />
        </Card>
        <DetailsCard title={t('visits.details')} details={visit.details} />
      </SplitLayout>
    );
  }

  return (
    <Page title={visit?.organisationName ?? t('visits.visit')} backTo={getPath('Visits')}>
      <QueryView query={{...query, data: visit}}>{renderVisit}</QueryView>
      <ConfirmDialog confirmation={cancellation} />
      <ConfirmDialog confirmation={checkOut} />
    </Page>
  );
}
