import {formatFullDateText} from '../../platform/time.js';

const DATASET_LABELS = {
  attendance: {en: 'attendance', es: 'la asistencia'},
  leave: {en: 'leave', es: 'los permisos'},
  activities: {en: 'activities', es: 'las actividades'},
  visits: {en: 'visits', es: 'las visitas'},
  'gate-events': {en: 'the gate log', es: 'el registro de accesos'},
  employees: {en: 'employees', es: 'los empleados'},
};
const BOUND_LABELS = {from: {en: 'from', es: 'desde el'}, to: {en: 'to', es: 'hasta el'}};

function formatExport(datasetName, query, language) {
  const period = Object.entries(BOUND_LABELS)
    .filter(([bound]) => query[bound])
    .map(([bound, label]) => `${label[language]} ${formatFullDateText(query[bound], language)}`)
    .join(' ');
  const details = [query.format.toUpperCase(), period].filter(Boolean).join(', ');
  return `${DATASET_LABELS[datasetName][language]} (${details})`;
}

export function buildExportEvent(datasetName, query) {
  return {
    action: 'export.downloaded',
    descriptions: {
      en: `Exported ${formatExport(datasetName, query, 'en')}`,
      es: `Exportó ${formatExport(datasetName, query, 'es')}`,
    },
  };
}
