import {useDisclosure} from '@mantine/hooks';
import {useActivityDays} from '@portico/client/activities';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, Card, EmptyState, ListStates, Page, RowList} from '../../components/index.js';
import {QueueItemList} from '../offline/QueueItemList.jsx';
import {ActivityDialog} from './ActivityDialog.jsx';
import {ActivityFormDialog} from './ActivityFormDialog.jsx';
import {ActivityRow} from './ActivityRow.jsx';

export function ActivitiesPage() {
  const {t} = useTranslation();
  const {days, hasQueuedActivities} = useActivityDays();
  const [isFormOpen, formDialog] = useDisclosure();
  const [selectedActivity, setSelectedActivity] = useState(null);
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
      isNarrow
    >
      {hasQueuedActivities && (
        <Card title={t('offline.title')}>
          <QueueItemList kind="activity" />
        </Card>
      )}
      <ListStates list={days} emptyState={emptyState}>
        {days.items.map(({id, title, activities}) => (
          <Card key={id} title={title}>
            <RowList>
              {activities.map(activity => (
                <ActivityRow
                  key={activity.id}
                  activity={activity}
                  onClick={() => setSelectedActivity(activity)}
                />
              ))}
            </RowList>
          </Card>
        ))}
      </ListStates>
      {isFormOpen && <ActivityFormDialog onClose={formDialog.close} />}
      {selectedActivity && (
        <ActivityDialog activity={selectedActivity} onClose={() => setSelectedActivity(null)} />
      )}
    </Page>
  );
}
