export function buildDeletionRequestedEvent({id}) {
  return {
    action: 'deletion.requested',
    subjectPersonId: id,
    descriptions: {
      en: 'Asked for their data to be deleted',
      es: 'Pidió que se eliminaran sus datos',
    },
  };
}

export function buildDeletionCancelledEvent({id}) {
  return {
    action: 'deletion.cancelled',
    subjectPersonId: id,
    descriptions: {en: 'Cancelled their deletion request', es: 'Canceló su solicitud de borrado'},
  };
}

export function buildDeletionCompletedEvent({orgId}) {
  return {
    action: 'deletion.completed',
    orgId,
    descriptions: {en: "Deleted an employee's data", es: 'Eliminó los datos de un empleado'},
  };
}
