import {formatDateTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

/** The evacuation list: the view models of `people`, grouped by site. */
export function createRollCall(people, generatedAt) {
  const siteNames = [...new Set(people.map(person => person.siteName))].sort();
  const describeCount = ({length: count}) => i18n.t('gate.onSite.personCount', {count});
  return {
    title: i18n.t('gate.onSite.rollCall'),
    subtitle: joinDetails(formatDateTime(generatedAt), describeCount(people)),
    sections: siteNames.map(siteName => {
      const sitePeople = people.filter(person => person.siteName === siteName);
      return {title: joinDetails(siteName, describeCount(sitePeople)), people: sitePeople};
    }),
  };
}

export function formatRollCall({title, subtitle, sections}) {
  const formatPerson = ({name, chip, details, phone}) =>
    `☐ ${joinDetails(name, chip.label, details, phone)}`;
  const sectionTexts = sections.map(section =>
    [section.title, ...section.people.map(formatPerson)].join('\n'),
  );
  return [`${title}\n${subtitle}`, ...sectionTexts].join('\n\n');
}
