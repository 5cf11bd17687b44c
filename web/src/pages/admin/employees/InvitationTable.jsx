import {useInvitationActions} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {ActionMenu, ConfirmDialog, DataTable} from '../../../components/index.js';
import {getPersonColumns} from './getPersonColumns.jsx';

export function InvitationTable({list, emptyState}) {
  const {t} = useTranslation();
  const {resending, revocation} = useInvitationActions();

  function renderActions(invitation) {
    const items = [
      {
        icon: 'email-fast-outline',
        label: t('employees.invitation.resend'),
        onClick: () => resending.run(invitation),
      },
      {
        icon: 'email-remove-outline',
        tone: 'danger',
        label: t('employees.invitation.revoke'),
        onClick: () => revocation.open(invitation),
      },
    ];
    return <ActionMenu label={t('common.actionsFor', {name: invitation.name})} items={items} />;
  }

  const columns = [
    ...getPersonColumns(t),
    {key: 'sent', header: t('employees.fields.sent'), render: ({sentText}) => sentText},
    {key: 'actions', header: t('common.actions'), render: renderActions},
  ];

  return (
    <>
      <DataTable
        label={t('employees.tabs.invited')}
        list={list}
        columns={columns}
        emptyState={emptyState}
      />
      <ConfirmDialog confirmation={revocation} />
    </>
  );
}
