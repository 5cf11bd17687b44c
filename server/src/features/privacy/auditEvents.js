export function describeDeletionRequested({id}) {
  return {
    action: 'deletion.requested',
    subjectPersonId: id,
    descriptions: {en: 'Asked for their data to be deleted', es: 'Pidió que se borraran sus datos'},
  };
}

export function describeDeletionCancelled({id}) {
  return {
    action: 'deletion.cancelled',
    subjectPersonId: id,
    descriptions: {en: 'Cancelled their deletion request', es: 'Canceló su solicitud de borrado'},
  };
}

export function describeDeletionCompleted({orgId}) {
  return {
    action: 'deletion.completed',
    orgId,
    descriptions: {en: "Deleted an employee's data", es: 'Borró los datos de un empleado'},
  };
}
