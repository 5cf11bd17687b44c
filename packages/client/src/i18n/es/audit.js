export const audit = {
  subtitle: 'Cada acción de administración, decisión, corrección y exportación',
  searchPlaceholder: 'Buscar personas o acciones',
  noActor: 'Sistema o persona eliminada',
  clearFilters: 'Quitar filtros',
  columns: {
    event: 'Qué ocurrió',
    subject: 'Sobre',
    actor: 'Por',
    time: 'Cuándo',
  },
  emptyTitle: 'Aún no hay registros',
  noResultsMessage: 'Prueba otra búsqueda o un intervalo de fechas más amplio.',
};
