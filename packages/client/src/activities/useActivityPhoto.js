import {activitiesApi} from './activitiesApi.js';

/** The URI of an activity's photo: its thumbnail until the full size has loaded, or null. */
export function useActivityPhoto({id, hasPhoto, thumbnail}) {
  const {currentData} = activitiesApi.useGetActivityQuery(id, {skip: !hasPhoto});
  return currentData?.photo ?? thumbnail;
}
