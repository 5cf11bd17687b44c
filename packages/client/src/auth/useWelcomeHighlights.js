import {useTranslation} from 'react-i18next';

const HIGHLIGHTS = [
  {key: 'attendance', icon: 'face-recognition', tone: 'primary'},
  {key: 'leave', icon: 'calendar-check-outline', tone: 'accent'},
  {key: 'visits', icon: 'qrcode', tone: 'success'},
];

export function useWelcomeHighlights() {
  const {t} = useTranslation();
  return HIGHLIGHTS.map(highlight => ({
    ...highlight,
    title: t(`auth.highlights.${highlight.key}.title`),
    subtitle: t(`auth.highlights.${highlight.key}.subtitle`),
  }));
}
