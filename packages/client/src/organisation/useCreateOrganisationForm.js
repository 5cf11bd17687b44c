import {createOrganisationSchema} from '@portico/domain/organisations';
import {useDispatch} from 'react-redux';
import {useForm} from '../forms/index.js';
import {useServices} from '../services/index.js';
import {reloadPerson, usePerson} from '../session/index.js';
import {organisationApi} from './organisationApi.js';

export function useCreateOrganisationForm() {
  const dispatch = useDispatch();
  const {device} = useServices();
  const person = usePerson();
  const [createOrganisation] = organisationApi.useCreateOrganisationMutation();
  return useForm({
    schema: createOrganisationSchema,
    initialValues: {name: '', adminName: person?.name ?? '', timeZone: device.getTimeZone()},
    async onSubmit(values) {
      await createOrganisation(values).unwrap();
      // The form stays busy until the account's new stage replaces it.
      await dispatch(reloadPerson());
    },
  });
}
