import {CHANGE_VERBS} from '../audit/changeVerbs.js';

export function buildSiteChangeEvent(change, {name, lat, lng, radiusM}) {
  const centre = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return {
    action: `site.${change}`,
    descriptions: {
      en: `${CHANGE_VERBS[change].en} the site ${name} (${radiusM} m around ${centre})`,
      es: `${CHANGE_VERBS[change].es} la sede ${name} (${radiusM} m alrededor de ${centre})`,
    },
  };
}
