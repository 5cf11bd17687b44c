export const integrations = {
  subtitle: 'Conecta nóminas, recursos humanos y otros sistemas',
  secretWarning: 'Cópialo ahora. No se volverá a mostrar.',
  apiKeys: {
    title: 'Claves de API',
    description: 'Permite que otro sistema lea tus registros o mantenga la plantilla al día.',
    create: 'Crear clave de API',
    name: 'Nombre de la clave',
    namePlaceholder: 'Nóminas',
    scopes: 'Qué puede hacer',
    created: 'Creada',
    lastUsed: 'Último uso',
    neverUsed: 'Sin usar',
    apiUrl: 'Dirección de la API',
    emptyTitle: 'Aún no hay claves de API',
    emptyMessage: 'Crea una para cada sistema, solo con el acceso que necesite.',
    secretTitle: 'Tu nueva clave de API',
    secretMessage: 'El otro sistema envía esta clave como token de tipo bearer.',
    secretLabel: 'Clave de API',
    revoke: 'Revocar clave',
    revokeTitle: '¿Revocar «{{name}}»?',
    revokeMessage:
      'Todo lo que use esta clave dejará de funcionar al instante. No se puede deshacer.',
    revoked: 'Clave de API revocada',
  },
  scopes: {
    attendance: {
      read: 'Leer asistencia',
    },
    leave: {
      read: 'Leer permisos',
    },
    activities: {
      read: 'Leer actividades',
    },
    visits: {
      read: 'Leer visitas',
    },
    'gate-events': {
      read: 'Leer accesos',
    },
    employees: {
      read: 'Leer empleados',
      write: 'Gestionar empleados',
    },
  },
  webhooks: {
    title: 'Webhooks',
    webhook: 'Webhook',
    description: 'Avisa a otro sistema en cuanto ocurre algo.',
    create: 'Añadir webhook',
    url: 'Dirección',
    urlPlaceholder: 'https://ejemplo.com/portico',
    events: 'Eventos que se envían',
    emptyTitle: 'Aún no hay webhooks',
    emptyMessage: 'Envía fichajes, decisiones de permisos y accesos a tu propia dirección.',
    secretTitle: 'Tu secreto de firma',
    secretMessage:
      'El receptor comprueba cada envío con este secreto, usando cualquier biblioteca de Standard Webhooks.',
    secretLabel: 'Secreto de firma',
    test: 'Enviar evento de prueba',
    testQueued: 'El evento de prueba está en camino',
    delete: 'Eliminar webhook',
    deleteTitle: '¿Eliminar este webhook?',
    deleteMessage: 'No se enviará nada más a esta dirección y se eliminará su registro de envíos.',
    deleted: 'Webhook eliminado',
  },
  events: {
    attendance: {
      checked_in: 'Entrada fichada',
      checked_out: 'Salida fichada',
    },
    leave: {
      approved: 'Permiso aprobado',
      rejected: 'Permiso rechazado',
      cancelled: 'Permiso cancelado',
    },
    gate: {
      allowed: 'Acceso permitido',
      denied: 'Acceso denegado',
    },
    webhook: {
      test: 'Evento de prueba',
    },
  },
  deliveries: {
    title: 'Registro de envíos',
    event: 'Evento',
    time: 'Cuándo',
    outcome: 'Resultado',
    emptyTitle: 'Aún no se ha enviado nada',
    emptyMessage: 'Envía un evento de prueba para comprobar la conexión.',
    queued: 'A la espera de envío',
    replied: 'Respondió {{status}}',
    attempts_one: '{{count}} intento',
    attempts_other: '{{count}} intentos',
    statuses: {
      none: 'Sin envíos',
      pending: 'Pendiente',
      delivered: 'Entregado',
      failed: 'Fallido',
    },
    failures: {
      http_status: 'Rechazado por el receptor',
      unreachable: 'No se pudo conectar',
      timeout: 'Sin respuesta a tiempo',
      private_address: 'Dirección privada no permitida',
    },
  },
  errors: {
    WEBHOOK_LIMIT_REACHED: 'No puedes añadir más webhooks. Elimina uno antes.',
    WEBHOOK_URL_REFUSED: 'Usa una dirección pública que empiece por https://',
  },
  validation: {
    url: 'Introduce una dirección que empiece por https://',
  },
};
