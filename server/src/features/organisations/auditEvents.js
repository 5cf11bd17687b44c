export function describeOrganisationCreated({id}) {
  return {
    action: 'organisation.created',
    orgId: id,
    descriptions: {en: 'Created the organisation', es: 'Creó la organización'},
  };
}

export function describeOrganisationUpdated({name, timeZone, tempLimitC}) {
  return {
    action: 'organisation.updated',
    descriptions: {
      en: `Saved the organisation: ${name}, ${timeZone}, temperature limit ${tempLimitC} °C`,
      es: `Guardó la organización: ${name}, ${timeZone}, límite de temperatura ${tempLimitC} °C`,
    },
  };
}
