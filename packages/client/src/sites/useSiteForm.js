import {MAX_LOCATION_ACCURACY_M} from '@portico/domain/geofence';
import {MAX_SITE_RADIUS_M, MIN_SITE_RADIUS_M, siteSchema} from '@portico/domain/organisations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDistance} from '../format/index.js';
import {useForm, useTask} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {usePerson} from '../session/index.js';
import {sitesApi} from './sitesApi.js';

const DEFAULT_RADIUS_M = 150;
const COORDINATE_DECIMAL_COUNT = 6;
// "51.5074, -0.1278", as map apps copy a point. "51,5074" is one number with a decimal comma.
const COORDINATE_PAIR_PATTERN = /^\s*(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\s*$/;

/** Adds a site, or edits `site`. */
export function useSiteForm(site) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {location} = useServices();
  const organisation = usePerson()?.organisation;
  const [createSite] = sitesApi.useCreateSiteMutation();
  const [updateSite] = sitesApi.useUpdateSiteMutation();
  const [locationNotice, setLocationNotice] = useState(null);

  const form = useForm({
    schema: siteSchema,
    initialValues: {
      name: site?.name ?? '',
      lat: String(site?.lat ?? ''),
      lng: String(site?.lng ?? ''),
      radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
      timeZone: site?.timeZone ?? organisation?.timeZone,
    },
    errorFields: {SITE_NAME_TAKEN: 'name'},
    onSubmit: values => (site ? updateSite({...values, id: site.id}) : createSite(values)).unwrap(),
    successMessage: site ? t('common.saved') : t('sites.wasAdded'),
  });

  async function fillCurrentLocation() {
    const {lat, lng, accuracyM} = await location.getCurrentPosition();
    form.setValues({
      lat: lat.toFixed(COORDINATE_DECIMAL_COUNT),
      lng: lng.toFixed(COORDINATE_DECIMAL_COUNT),
    });
    const accuracy = formatDistance(accuracyM);
    setLocationNotice(
      accuracyM > MAX_LOCATION_ACCURACY_M
        ? {tone: 'warning', message: t('sites.locationRough', {accuracy})}
        : {tone: 'success', message: t('sites.locationFound', {accuracy})},
    );
  }

  function changeLatitude(text) {
    const wasPasted = Math.abs(text.length - form.values.lat.length) > 1;
    const pair = wasPasted && text.match(COORDINATE_PAIR_PATTERN);
    form.setValues(pair ? {lat: pair[1], lng: pair[2]} : {lat: text});
  }

  return {
    form,
    title: site ? t('sites.edit') : t('sites.add'),
    submitLabel: site ? t('common.save') : t('sites.add'),
    radiusHint: t('sites.fields.radiusHint', {min: MIN_SITE_RADIUS_M, max: MAX_SITE_RADIUS_M}),
    changeLatitude,
    locating: useTask(fillCurrentLocation, {
      onError: error =>
        setLocationNotice({
          tone: 'danger',
          message: getErrorText(error),
          isDenied: error.code === 'LOCATION_DENIED',
        }),
    }),
    locationNotice,
  };
}
