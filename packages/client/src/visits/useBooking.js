import {organisationCodeSchema} from '@portico/domain/visits';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {STORAGE_KEYS} from '../storage/index.js';
import {visitsApi} from './visitsApi.js';

/** The code of the last booking link: undefined while it loads, then a string or null. */
function useLinkedCode() {
  const {storage} = useServices();
  const [linkedCode, setLinkedCode] = useState();
  useEffect(() => {
    storage.getItem(STORAGE_KEYS.linkedOrganisationCode).then(setLinkedCode);
  }, [storage]);
  return linkedCode;
}

function useOrganisationLookup(initialCode) {
  const getErrorText = useErrorText();
  const [typedCode, setTypedCode] = useState(null);
  const code = typedCode ?? initialCode ?? '';
  const query = visitsApi.useGetBookingOrganisationQuery(code, {skip: !code});
  const form = useForm({
    schema: organisationCodeSchema,
    initialValues: {code},
    enableReinitialize: true,
    onSubmit: values => (values.code === code ? query.refetch() : setTypedCode(values.code)),
  });

  const hasFailed = query.isError && !query.isFetching && !form.isDirty;
  return {
    query,
    form: {...form, isSubmitting: query.isFetching},
    errorText: form.getField('code').error ?? (hasFailed ? getErrorText(query.error) : undefined),
    clear: () => setTypedCode(''),
  };
}

/**
 * What precedes the booking form. A new visit shows `lookup` until it has an `organisation`. A
 * reschedule has no `lookup`, and shows the state of `query` until then.
 */
export function useBooking({code, visitId}) {
  const {t} = useTranslation();
  const linkedCode = useLinkedCode();
  const visitQuery = visitsApi.useGetOwnVisitQuery(visitId, {skip: !visitId});
  const visit = visitQuery.currentData;
  const lookup = useOrganisationLookup(visitId ? visit?.organisationCode : (code ?? linkedCode));
  return {
    title: t(visitId ? 'visits.booking.rescheduleTitle' : 'visits.book'),
    visit,
    organisation: lookup.query.currentData,
    lookup: visitId || linkedCode === undefined ? null : lookup,
    query: visitId && !visit ? visitQuery : lookup.query,
  };
}
