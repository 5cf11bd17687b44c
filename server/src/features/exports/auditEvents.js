const DATASET_LABELS = {
  attendance: {en: 'attendance', es: 'la asistencia'},
  leave: {en: 'leave', es: 'los permisos'},
  activities: {en: 'activities', es: 'las actividades'},
  visits: {en: 'visits', es: 'las visitas'},
  'gate-events': {en: 'the gate log', es: 'el registro de accesos'},
  employees: {en: 'employees', es: 'los empleados'},
};

export function describeExport(datasetName, {format, from, to}) {
  const label = DATASET_LABELS[datasetName];
  const period = from || to ? `, ${from ?? '…'} – ${to ?? '…'}` : '';
  const details = `(${format.toUpperCase()}${period})`;
  return {
    action: 'export.downloaded',
    descriptions: {en: `Exported ${label.en} ${details}`, es: `Exportó ${label.es} ${details}`},
  };
}
