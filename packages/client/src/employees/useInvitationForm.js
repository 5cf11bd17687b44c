import {invitationSchema} from '@portico/domain/organisations';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {employeesApi} from './employeesApi.js';

export function useInvitationForm({onInvited} = {}) {
  const {t} = useTranslation();
  const [createInvitation] = employeesApi.useCreateInvitationMutation();
  return useForm({
    schema: invitationSchema,
    initialValues: {name: '', email: '', roles: ['employee'], employeeNumber: '', managerId: null},
    errorFields: {
      ALREADY_INVITED: 'email',
      ALREADY_MEMBER: 'email',
      EMPLOYEE_NUMBER_TAKEN: 'employeeNumber',
    },
    async onSubmit(values) {
      const invitation = await createInvitation(values).unwrap();
      onInvited?.();
      return invitation;
    },
    successMessage: ({email}) => t('employees.invitation.sent', {email}),
  });
}
