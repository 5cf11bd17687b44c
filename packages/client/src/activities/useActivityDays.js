import {useSelector} from 'react-redux';
import {usePagedList} from '../api/index.js';
import {formatRelativeDay} from '../format/index.js';
import {selectQueueItems} from '../offline/offlineSlice.js';
import {activitiesApi} from './activitiesApi.js';
import {describeActivity} from './describeActivity.js';

function groupByDate(activities) {
  const dates = [...new Set(activities.map(activity => activity.date))];
  return dates.map(date => ({
    id: date,
    title: formatRelativeDay(date),
    activities: activities.filter(activity => activity.date === date),
  }));
}

/** `days` is a paged list, latest first, of `{id, title, activities}`. */
export function useActivityDays() {
  const list = usePagedList(activitiesApi.endpoints.listActivities, undefined, {
    mapItem: describeActivity,
  });
  return {
    days: {...list, items: groupByDate(list.items)},
    hasQueuedActivities: useSelector(selectQueueItems).some(item => item.kind === 'activity'),
  };
}
