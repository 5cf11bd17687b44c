import {useTranslation} from 'react-i18next';

const CHOICES = [
  {key: 'visitor', screen: 'VisitorProfileForm', icon: 'badge-account-outline', tone: 'accent'},
  {key: 'organisation', screen: 'CreateOrganisation', icon: 'domain', tone: 'primary'},
];

export function usePathChoices() {
  const {t} = useTranslation();
  return CHOICES.map(choice => ({
    ...choice,
    title: t(`account.choosePath.${choice.key}.title`),
    subtitle: t(`account.choosePath.${choice.key}.subtitle`),
  }));
}
