import {ApiError} from '../errors/index.js';

export const MAX_LOCATION_ACCURACY_M = 100;
const EARTH_MEAN_RADIUS_M = 6371008.8;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** The haversine distance in metres between two `{lat, lng}` points. */
export function computeDistanceM(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * longitudeTerm;
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * EARTH_MEAN_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Returns `{site, distanceM}` for the nearest site whose geofence contains the location.
 * Throws when the location is mocked, inaccurate or outside every geofence.
 */
export function resolveSite(sites, {lat, lng, accuracyM, isMocked}) {
  if (isMocked) throw new ApiError('LOCATION_MOCKED', 'isMocked must be false');
  if (accuracyM > MAX_LOCATION_ACCURACY_M) {
    throw new ApiError(
      'LOCATION_INACCURATE',
      `accuracyM must be at most ${MAX_LOCATION_ACCURACY_M}, received ${accuracyM}`,
      {accuracyM: Math.ceil(accuracyM)},
    );
  }
  const candidates = sites
    .map(site => ({site, distanceM: computeDistanceM({lat, lng}, site)}))
    .sort((first, second) => first.distanceM - second.distanceM);
  const match = candidates.find(({site, distanceM}) => distanceM <= site.radiusM);
  if (match) return {site: match.site, distanceM: Math.round(match.distanceM)};

  const [nearest] = candidates;
  throw new ApiError(
    'OUTSIDE_GEOFENCE',
    'lat and lng are outside the radiusM of every site',
    nearest ? {siteName: nearest.site.name, distanceM: Math.round(nearest.distanceM)} : {},
  );
}
