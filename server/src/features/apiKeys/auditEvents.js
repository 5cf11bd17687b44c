export function describeApiKeyCreated({name, scopes}) {
  return {
    action: 'api_key.created',
    descriptions: {
      en: `Created the API key ${name} (${scopes.join(', ')})`,
      es: `Creó la clave de API ${name} (${scopes.join(', ')})`,
    },
  };
}

export function describeApiKeyRevoked({name}) {
  return {
    action: 'api_key.revoked',
    descriptions: {en: `Revoked the API key ${name}`, es: `Revocó la clave de API ${name}`},
  };
}
