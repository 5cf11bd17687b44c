import {formatTemperatureText} from '../../platform/locales.js';

export function buildOrganisationCreatedEvent({id}) {
  return {
    action: 'organisation.created',
    orgId: id,
    descriptions: {en: 'Created the organisation', es: 'Creó la organización'},
  };
}

export function buildOrganisationUpdatedEvent({name, timeZone, tempLimitC}) {
  return {
    action: 'organisation.updated',
    descriptions: {
      en: `Saved the organisation: ${name}, ${timeZone}, temperature limit ${formatTemperatureText(tempLimitC, 'en')}`,
      es: `Guardó la organización: ${name}, ${timeZone}, límite de temperatura ${formatTemperatureText(tempLimitC, 'es')}`,
    },
  };
}
