import {i18n} from '../i18n/index.js';

export const CHECK_NAMES = ['card', 'face', 'temperature'];

const CHECK_ICONS = {card: 'qrcode', face: 'face-recognition', temperature: 'thermometer'};

/** The appearance of each check, given the name of the current one. */
export function describeProgress(currentCheckName) {
  const currentIndex = CHECK_NAMES.indexOf(currentCheckName);
  return CHECK_NAMES.map((name, index) => {
    const label = i18n.t(`kiosk.checks.${name}`);
    const isCurrent = index === currentIndex;
    if (index < currentIndex) return {label, isCurrent, tone: 'success', icon: 'check'};
    return {label, isCurrent, tone: isCurrent ? 'primary' : 'neutral', icon: CHECK_ICONS[name]};
  });
}
