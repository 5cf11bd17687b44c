import {OVERRIDE_REASON} from '@portico/domain/gate';
import {formatRelativeDateTime, formatTemperature, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

function getResultChip({result, reason}) {
  if (reason === OVERRIDE_REASON) {
    return {tone: 'warning', icon: 'account-key-outline', label: i18n.t('gate.reasons.override')};
  }
  if (result === 'allowed')
    return {tone: 'success', icon: 'check', label: i18n.t('gate.results.allowed')};
  const reasonText = i18n.t(`gate.reasons.${reason}`);
  return {
    tone: 'danger',
    icon: 'close',
    label: joinDetails(i18n.t('gate.results.denied'), reasonText),
  };
}

function getTemperatureText({tempC, temperatureSource}) {
  if (tempC === null) return null;
  return joinDetails(
    formatTemperature(tempC),
    temperatureSource === 'manual' && i18n.t('gate.log.manualTemp'),
  );
}

export function describeGateEvent(event) {
  const {id, visitId, visitorName, visitorCompany, hostName, overrideByName, overrideComment} =
    event;
  return {
    id,
    visitId,
    visitorName,
    title: visitorName ?? i18n.t(visitId ? 'common.deletedPerson' : 'gate.log.unknownCard'),
    company: visitorCompany,
    hostName,
    hostText: hostName && i18n.t('gate.hostedBy', {name: hostName}),
    locationText: joinDetails(event.siteName, event.kioskName),
    temperatureText: getTemperatureText(event),
    timeText: formatRelativeDateTime(event.at),
    overrideText: overrideComment && `${overrideByName}: ${overrideComment}`,
    chip: getResultChip(event),
  };
}
