import {useSelector} from 'react-redux';
import {parseInstant} from '../format/index.js';
import {isWaiting, selectQueueItems} from '../offline/offlineSlice.js';
import {activitiesApi} from './activitiesApi.js';

const isTodaysActivity = ({kind, createdAt}) =>
  kind === 'activity' && parseInstant(createdAt).isSame(new Date(), 'day');

/** Includes the activities that are waiting in the offline queue. Undefined until loaded. */
export function useTodayActivityCount() {
  const {data} = activitiesApi.useGetTodayActivityCountQuery();
  const queuedActivities = useSelector(selectQueueItems).filter(isWaiting).filter(isTodaysActivity);
  return data && data.count + queuedActivities.length;
}
