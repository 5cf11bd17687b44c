import {updateOrganisationSchema} from '@portico/domain/organisations';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../format/index.js';
import {useForm} from '../forms/index.js';
import {organisationApi} from './organisationApi.js';

export function useOrganisationForm({name, timeZone, tempLimitC}) {
  const {t} = useTranslation();
  const [updateOrganisation] = organisationApi.useUpdateOrganisationMutation();
  return useForm({
    schema: updateOrganisationSchema,
    initialValues: {name, timeZone, tempLimitC: formatNumber(tempLimitC)},
    enableReinitialize: true,
    onSubmit: values => updateOrganisation(values).unwrap(),
    successMessage: t('common.saved'),
  });
}
