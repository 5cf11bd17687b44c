import {ChipList, PersonLabel} from '../../../components/index.js';

/** The table columns that employees and invitations have in common. */
export function getPersonColumns(t) {
  return [
    {
      key: 'name',
      header: t('common.name'),
      width: '36%',
      render: ({name, email}) => <PersonLabel name={name} subtitle={email} />,
    },
    {
      key: 'roles',
      header: t('employees.fields.role'),
      render: ({roleChips}) => <ChipList chips={roleChips} />,
    },
    {key: 'number', header: t('employees.fields.number'), render: person => person.employeeNumber},
  ];
}
