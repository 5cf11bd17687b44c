import {DATE_FORMAT} from '@portico/domain/validation';
import {bookVisitSchema, MAX_RESCHEDULE_COUNT} from '@portico/domain/visits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {number} from 'yup';
import {formatDuration, parseInstant} from '../format/index.js';
import {useForm} from '../forms/index.js';
import {i18n} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {STORAGE_KEYS} from '../storage/index.js';
import {formatVisitTime} from './describeVisit.js';
import {useDatePicker} from './useDatePicker.js';
import {useHostPicker} from './useHostPicker.js';
import {useSlotPicker} from './useSlotPicker.js';
import {visitsApi} from './visitsApi.js';

const DURATIONS_MINUTES = [30, 60, 120, 240, 480];
const DEFAULT_DURATION_MINUTES = 60;

const bookingFormSchema = bookVisitSchema
  .omit(['end'])
  .shape({durationMinutes: number().required()});

function getInitialValues(organisation, visit) {
  const site = organisation.sites.find(({id}) => id === visit?.siteId) ?? organisation.sites[0];
  return {
    hostId: visit?.hostId ?? '',
    siteId: site.id,
    start: visit?.start ?? '',
    durationMinutes: visit
      ? parseInstant(visit.end).diff(visit.start, 'minutes')
      : DEFAULT_DURATION_MINUTES,
    purpose: visit?.purpose ?? '',
  };
}

function buildBooking({durationMinutes, ...values}) {
  return {...values, end: parseInstant(values.start).add(durationMinutes, 'minutes').format()};
}

function formatDurationOption(minutes) {
  if (minutes < 60) return i18n.t('visits.booking.minutes', {minutes});
  if (minutes % 60 === 0) return i18n.t('visits.booking.hours', {hours: minutes / 60});
  return formatDuration(minutes);
}

/** A visit that was booked through the API can have any duration. */
function listDurationOptions(initialMinutes) {
  return [...new Set([...DURATIONS_MINUTES, initialMinutes])]
    .sort((first, second) => first - second)
    .map(value => ({value, label: formatDurationOption(value)}));
}

function useSaveBooking(visit) {
  const {storage} = useServices();
  const [bookVisit] = visitsApi.useBookVisitMutation();
  const [rescheduleVisit] = visitsApi.useRescheduleVisitMutation();
  return async function saveBooking(body) {
    if (visit) return rescheduleVisit({id: visit.id, body}).unwrap();
    const bookedVisit = await bookVisit(body).unwrap();
    await storage.removeItem(STORAGE_KEYS.linkedOrganisationCode);
    return bookedVisit;
  };
}

/** Books a visit at an organisation that has a site or, given `visit`, reschedules that one. */
export function useBookingForm(organisation, visit) {
  const {t} = useTranslation();
  const {code, sites} = organisation;
  const saveBooking = useSaveBooking(visit);
  const [savedVisit, setSavedVisit] = useState(null);
  const initialValues = getInitialValues(organisation, visit);
  const form = useForm({
    schema: bookingFormSchema,
    initialValues,
    onSubmit: async values => setSavedVisit(await saveBooking(buildBooking(values))),
    successMessage: t(visit ? 'visits.booking.rescheduled' : 'visits.booking.requested'),
  });

  const site = sites.find(({id}) => id === form.values.siteId) ?? sites[0];
  const datePicker = useDatePicker({
    today: site.today,
    initialDate: visit && parseInstant(visit.start).format(DATE_FORMAT),
    onChange: () => form.setValue('start', ''),
  });
  return {
    form,
    savedVisit,
    datePicker,
    hostPicker: useHostPicker(code, form.getField('hostId')),
    slotPicker: useSlotPicker({code, site, date: datePicker.date, field: form.getField('start')}),
    siteField: {
      label: t('visits.fields.site'),
      options: sites.map(({id, name}) => ({value: id, label: name})),
      onChange: siteId => form.setValues({siteId, start: ''}),
    },
    durationOptions: listDurationOptions(initialValues.durationMinutes),
    organisationCaption: visit
      ? t('visits.meeting', {name: visit.hostName})
      : t('visits.booking.codeCaption', {code}),
    summaryText: form.values.start && formatVisitTime(buildBooking(form.values)),
    rescheduleWarning:
      visit &&
      t('visits.booking.rescheduleWarning', {count: MAX_RESCHEDULE_COUNT - visit.rescheduleCount}),
    submitLabel: t(visit ? 'visits.booking.submitReschedule' : 'visits.booking.submit'),
    // An unchanged reschedule would use one up and void the QR card for nothing.
    canSubmit: !visit || form.isDirty,
  };
}
