import {EMPLOYEE_DELETION_DELAY_DAYS} from '@portico/domain/privacy';

export function buildDeletionRequestedNotification({id, name}) {
  return {
    kind: 'deletionRequested',
    category: 'account',
    target: {type: 'deletionRequests'},
    mentionedPersonIds: [id],
    texts: {
      en: {
        title: `${name} asked for their data to be deleted`,
        body: `Export what payroll needs, then confirm. Otherwise it happens in ${EMPLOYEE_DELETION_DELAY_DAYS} days.`,
      },
      es: {
        title: `${name} ha pedido que se eliminen sus datos`,
        body: `Exporta lo que necesite nóminas y confirma. Si no, se hará en ${EMPLOYEE_DELETION_DELAY_DAYS} días.`,
      },
    },
  };
}
