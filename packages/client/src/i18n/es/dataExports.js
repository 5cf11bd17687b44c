export const dataExports = {
  subtitle: 'Descarga registros para nóminas o tus propios informes',
  dataset: 'Qué exportar',
  options: 'Opciones',
  period: 'Periodo',
  format: 'Formato',
  submit: 'Exportar',
  done: 'Tu exportación está lista',
  privacyNote:
    'Las exportaciones nunca incluyen datos faciales ni números de documento, y cada una queda en la auditoría.',
  datasets: {
    attendance: {
      label: 'Asistencia',
      description: 'Entradas, salidas y horas de cada día',
    },
    leave: {
      label: 'Permisos',
      description: 'Solicitudes con su tipo, días y estado',
    },
    activities: {
      label: 'Actividades',
      description: 'Qué se registró, dónde y cuándo',
    },
    visits: {
      label: 'Visitas',
      description: 'Reservas con su anfitrión y estado',
    },
    'gate-events': {
      label: 'Accesos',
      description: 'Cada entrada permitida o denegada',
    },
    employees: {
      label: 'Empleados',
      description: 'La plantilla, lista para importar de nuevo',
    },
  },
  periods: {
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
    allTime: 'Todo',
  },
  formatHints: {
    csv: 'Se abre en Excel y otras hojas de cálculo.',
    json: 'Para scripts y otros sistemas.',
  },
};
