export const offline = {
  title: 'Sin enviar',
  subtitle: 'Actividades y solicitudes de permiso guardadas en este dispositivo',
  wasQueued: 'Guardado en este dispositivo. Se enviará cuando haya conexión.',
  wasSynced_one: 'Se ha enviado {{count}} elemento guardado',
  wasSynced_other: 'Se han enviado {{count}} elementos guardados',
  formNotice: 'No tienes conexión. Se guardará en tu dispositivo y se enviará más tarde.',
  bar: {
    waiting_one: '{{count}} elemento por sincronizar',
    waiting_other: '{{count}} elementos por sincronizar',
    syncing_one: 'Sincronizando {{count}} elemento…',
    syncing_other: 'Sincronizando {{count}} elementos…',
    refused_one: '{{count}} elemento no aceptado. Ver motivo',
    refused_other: '{{count}} elementos no aceptados. Ver motivo',
  },
  waiting: 'Por sincronizar',
  refusedBecause: 'No aceptado: {{reason}}',
  syncNow: 'Sincronizar ahora',
  discard: 'Descartar',
  discardTitle: '¿Descartar «{{title}}»?',
  discardMessage: 'Se borrará de este dispositivo y no se enviará.',
  emptyTitle: 'Todo está sincronizado',
  emptyMessage: 'Lo que guardes sin conexión espera aquí hasta que se pueda enviar.',
  errors: {
    QUEUE_STORAGE_FAILED:
      'No se ha podido guardar en tu dispositivo. Libera espacio e inténtalo de nuevo.',
  },
};
