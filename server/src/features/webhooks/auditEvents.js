const VERBS = {
  created: {en: 'Added', es: 'Añadió'},
  tested: {en: 'Tested', es: 'Probó'},
  deleted: {en: 'Deleted', es: 'Eliminó'},
};

export function buildWebhookActionEvent(action, {url}) {
  // The path and query can hold the receiver's own secret.
  const {host} = new URL(url);
  return {
    action: `webhook.${action}`,
    descriptions: {
      en: `${VERBS[action].en} a webhook to ${host}`,
      es: `${VERBS[action].es} un webhook a ${host}`,
    },
  };
}
