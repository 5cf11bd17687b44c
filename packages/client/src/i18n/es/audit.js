export const audit = {
  subtitle: 'Cada acción de administración, decisión, corrección y exportación',
  searchPlaceholder: 'Buscar personas o acciones',
  actors: {person: 'Persona eliminada', api_key: 'Clave de API', system: 'Portico'},
  clearFilters: 'Quitar filtros',
  columns: {
    event: 'Qué ocurrió',
    subject: 'Sobre',
    actor: 'Por',
    time: 'Cuándo',
  },
  emptyTitle: 'Aún no hay registros',
  emptyMessage:
    'Aquí aparecen las acciones de administración, decisiones, correcciones y exportaciones.',
  noResultsMessage: 'Prueba otra búsqueda o un intervalo de fechas más amplio.',
};
