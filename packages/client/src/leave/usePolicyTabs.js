import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const TABS = ['types', 'holidays', 'week'];

/** The `{options, value, onChange}` of the leave policy's tab selector. */
export function usePolicyTabs() {
  const {t} = useTranslation();
  const [value, onChange] = useState(TABS[0]);
  const options = TABS.map(tab => ({value: tab, label: t(`leave.policy.tabs.${tab}`)}));
  return {options, value, onChange};
}
