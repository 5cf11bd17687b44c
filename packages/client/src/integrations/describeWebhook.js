import {formatDateTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const STATUS_APPEARANCES = {
  none: {tone: 'neutral'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  delivered: {tone: 'success', icon: 'check'},
  failed: {tone: 'danger', icon: 'close'},
};

export const getEventLabel = eventType => i18n.t(`integrations.events.${eventType}`);

function describeStatus(status) {
  return {
    label: i18n.t(`integrations.deliveries.statuses.${status}`),
    ...STATUS_APPEARANCES[status],
  };
}

export function describeWebhook(webhook) {
  return {
    ...webhook,
    eventChips: webhook.eventTypes.map(type => ({label: getEventLabel(type), tone: 'neutral'})),
    eventsText: joinDetails(...webhook.eventTypes.map(getEventLabel)),
    chip: describeStatus(webhook.lastDeliveryStatus ?? 'none'),
  };
}

function describeOutcome({responseStatus, failureReason}) {
  if (responseStatus) return i18n.t('integrations.deliveries.replied', {status: responseStatus});
  return failureReason && i18n.t(`integrations.deliveries.failures.${failureReason}`);
}

export function describeDelivery(delivery) {
  const count = delivery.attemptCount;
  return {
    ...delivery,
    title: getEventLabel(delivery.eventType),
    timeText: formatDateTime(delivery.createdAt),
    outcomeText:
      count === 0
        ? i18n.t('integrations.deliveries.queued')
        : joinDetails(
            describeOutcome(delivery),
            i18n.t('integrations.deliveries.attempts', {count}),
          ),
    chip: describeStatus(delivery.status),
  };
}
