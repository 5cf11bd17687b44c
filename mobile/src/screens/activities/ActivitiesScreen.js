import {useActivityDays} from '@portico/client/activities';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  ListCard,
  PagedList,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/index.js';
import {QueueItemList} from '../offline/QueueItemList.js';
import {ActivityRow} from './ActivityRow.js';
import {ActivitySheet} from './ActivitySheet.js';

export function ActivitiesScreen({navigation}) {
  const {t} = useTranslation();
  const {days, hasQueuedActivities} = useActivityDays();
  const [selectedActivity, setSelectedActivity] = useState(null);
  const addAction = {
    label: t('activities.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ActivityForm'),
  };
  const isEmpty = days.isEmpty && !hasQueuedActivities;
  const queueSection = hasQueuedActivities && (
    <>
      <SectionHeader title={t('offline.title')} />
      <QueueItemList kind="activity" />
    </>
  );

  function renderDay({title, activities}) {
    return (
      <>
        <SectionHeader title={title} />
        <ListCard>
          {activities.map(activity => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              onPress={() => setSelectedActivity(activity)}
            />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('activities.title')} />}
      floatingAction={!isEmpty && <FloatingButton {...addAction} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={days}
        header={queueSection}
        isGrouped={false}
        renderItem={renderDay}
        emptyState={
          isEmpty && (
            <EmptyState
              illustration="activities"
              title={t('activities.emptyTitle')}
              message={t('activities.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {selectedActivity && (
        <ActivitySheet activity={selectedActivity} onClose={() => setSelectedActivity(null)} />
      )}
    </Screen>
  );
}
