import {PersonLabel} from '../../../components/index.js';

export function getEmployeeColumn(t) {
  return {
    key: 'person',
    header: t('attendance.employee'),
    render: ({person}) => <PersonLabel name={person.name} subtitle={person.employeeNumber} />,
  };
}
