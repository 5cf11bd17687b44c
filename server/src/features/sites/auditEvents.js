const VERBS = {
  created: {en: 'Added', es: 'Añadió'},
  updated: {en: 'Changed', es: 'Modificó'},
  archived: {en: 'Archived', es: 'Archivó'},
  restored: {en: 'Restored', es: 'Restauró'},
  deleted: {en: 'Deleted', es: 'Eliminó'},
};

export function describeSiteChange(change, {name, lat, lng, radiusM}) {
  const centre = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return {
    action: `site.${change}`,
    descriptions: {
      en: `${VERBS[change].en} the site ${name} (${radiusM} m around ${centre})`,
      es: `${VERBS[change].es} la sede ${name} (${radiusM} m alrededor de ${centre})`,
    },
  };
}
