import {formatDate, formatTimeAgo} from '../format/index.js';
import {i18n} from '../i18n/index.js';

// i18next reserves the colon: 'employees:read' is translated at scopes.employees.read.
export const getScopeLabel = scope => i18n.t(`integrations.scopes.${scope.replace(':', '.')}`);

export function describeApiKey(apiKey) {
  return {
    ...apiKey,
    maskedToken: `•••• ${apiKey.tokenSuffix}`,
    scopeChips: apiKey.scopes.map(scope => ({
      label: getScopeLabel(scope),
      tone: scope.endsWith(':write') ? 'warning' : 'neutral',
    })),
    createdText: formatDate(apiKey.createdAt),
    lastUsedText: apiKey.lastUsedAt
      ? formatTimeAgo(apiKey.lastUsedAt)
      : i18n.t('integrations.apiKeys.neverUsed'),
  };
}
