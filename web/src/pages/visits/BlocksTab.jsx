import {useBlockList, useUnblocking} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ConfirmDialog,
  DataTable,
  EmptyState,
  PersonLabel,
} from '../../components/index.js';

export function BlocksTab() {
  const {t} = useTranslation();
  const list = useBlockList();
  const unblocking = useUnblocking();

  function renderUnblockButton(block) {
    return (
      <ActionButton
        variant="light"
        size="sm"
        label={t('visits.blocks.unblock')}
        aria-label={t('visits.blocks.unblockNamed', {name: block.visitorName})}
        onClick={() => unblocking.open(block)}
      />
    );
  }

  const columns = [
    {
      key: 'visitor',
      header: t('visits.fields.visitor'),
      render: block => <PersonLabel name={block.visitorName} subtitle={block.visitorCompany} />,
    },
    {key: 'reason', header: t('visits.blocks.reason'), render: block => block.reason},
    {key: 'date', header: t('visits.blocks.since'), render: block => block.dateText},
    {key: 'actions', header: t('common.actions'), align: 'right', render: renderUnblockButton},
  ];
  return (
    <>
      <DataTable
        label={t('visits.blocks.listLabel')}
        list={list}
        columns={columns}
        emptyState={
          <EmptyState
            illustration="security"
            title={t('visits.blocks.emptyTitle')}
            message={t('visits.blocks.emptyMessage')}
          />
        }
      />
      <ConfirmDialog confirmation={unblocking} />
    </>
  );
}
