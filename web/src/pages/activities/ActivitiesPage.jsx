import {useDisclosure} from '@mantine/hooks';
import {useActivityDays} from '@portico/client/activities';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DetailSkeleton,
  EmptyState,
  ListStates,
  Page,
} from '../../components/index.js';
import {QueueItemList} from '../offline/QueueItemList.jsx';
import {ActivityDays} from './ActivityDays.jsx';
import {ActivityFormDialog} from './ActivityFormDialog.jsx';

export function ActivitiesPage() {
  const {t} = useTranslation();
  const {days, hasQueuedActivities} = useActivityDays();
  const [isFormOpen, formDialog] = useDisclosure();
  const addAction = {label: t('activities.add'), icon: 'plus', onClick: formDialog.open};
  const isEmpty = days.isEmpty && !hasQueuedActivities;
  const emptyState = isEmpty && (
    <Card>
      <EmptyState
        illustration="activities"
        title={t('activities.emptyTitle')}
        message={t('activities.emptyMessage')}
        action={addAction}
      />
    </Card>
  );

  return (
    <Page
      title={t('activities.title')}
      subtitle={t('activities.subtitle')}
      actions={!isEmpty && <ActionButton {...addAction} />}
    >
      {hasQueuedActivities && (
        <Card title={t('offline.title')}>
          <QueueItemList kind="activity" />
        </Card>
      )}
      <ListStates list={days} skeleton={<DetailSkeleton />} emptyState={emptyState}>
        <ActivityDays days={days.items} />
      </ListStates>
      {isFormOpen && <ActivityFormDialog onClose={formDialog.close} />}
    </Page>
  );
}
