const SCOPE_NAMES = {
  'attendance:read': {en: 'read attendance', es: 'leer asistencia'},
  'leave:read': {en: 'read leave', es: 'leer permisos'},
  'activities:read': {en: 'read activities', es: 'leer actividades'},
  'visits:read': {en: 'read visits', es: 'leer visitas'},
  'gate-events:read': {en: 'read gate events', es: 'leer accesos'},
  'employees:read': {en: 'read employees', es: 'leer empleados'},
  'employees:write': {en: 'manage employees', es: 'gestionar empleados'},
};

export function buildApiKeyCreatedEvent({name, scopes}) {
  const formatScopes = language => scopes.map(scope => SCOPE_NAMES[scope][language]).join(', ');
  return {
    action: 'api_key.created',
    descriptions: {
      en: `Created the API key ${name} (${formatScopes('en')})`,
      es: `Creó la clave de API ${name} (${formatScopes('es')})`,
    },
  };
}

export function buildApiKeyRevokedEvent({name}) {
  return {
    action: 'api_key.revoked',
    descriptions: {en: `Revoked the API key ${name}`, es: `Revocó la clave de API ${name}`},
  };
}
