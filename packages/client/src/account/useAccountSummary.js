import {useTranslation} from 'react-i18next';
import {describeRoles} from '../employees/describeEmployee.js';
import {joinDetails} from '../format/index.js';
import {usePerson} from '../session/index.js';

/** The signed-in person as `{name, subtitle, chips}`. */
export function useAccountSummary() {
  const {t} = useTranslation();
  const {name, email, kind, active, roles, organisation, company} = usePerson() ?? {};
  const employeeChips = kind === 'employee' && active ? describeRoles(roles) : [];
  return {
    name: name ?? email,
    subtitle: joinDetails(name && email, organisation?.name ?? company),
    chips: kind === 'visitor' ? [{label: t('account.visitor'), tone: 'accent'}] : employeeChips,
  };
}
