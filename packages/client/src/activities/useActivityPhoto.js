import {activitiesApi} from './activitiesApi.js';

// Photos are fetched apart from the list, which the phone keeps in unencrypted storage.
function usePhotoUri({id, hasPhoto}, photoSize) {
  return activitiesApi.useGetActivityQuery({id, photoSize}, {skip: !hasPhoto}).currentData?.photo;
}

export function useActivityThumbnail(activity) {
  return usePhotoUri(activity, 'thumbnail');
}

/** The thumbnail until the full size has loaded. */
export function useActivityPhoto(activity) {
  const thumbnail = useActivityThumbnail(activity);
  return usePhotoUri(activity, 'full') ?? thumbnail;
}
