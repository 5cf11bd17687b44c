import {useVisitCheckOut} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ConfirmDialog,
  DataTable,
  EmptyState,
  PersonLabel,
  StatusChip,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function OnSiteTable({list}) {
  const {t} = useTranslation();
  const checkOut = useVisitCheckOut();
  const renderCheckOut = ({visitId, name}) =>
    visitId && (
      <ActionButton
        variant="default"
        size="sm"
        label={t('gate.onSite.checkOut')}
        aria-label={t('gate.onSite.checkOutPerson', {name})}
        onClick={() => checkOut.open({id: visitId, visitorName: name})}
      />
    );
  const columns = [
    {
      key: 'name',
      header: t('common.name'),
      render: person => <PersonLabel name={person.name} subtitle={person.details} />,
    },
    {key: 'site', header: t('common.site'), render: person => person.siteName},
    {key: 'arrived', header: t('gate.onSite.arrived'), render: person => person.arrivalText},
    {key: 'phone', header: t('gate.onSite.phone'), render: person => person.phone},
    {key: 'status', header: t('common.status'), render: person => <StatusChip {...person.chip} />},
    {key: 'actions', header: t('common.actions'), render: renderCheckOut},
  ];

  return (
    <>
      <DataTable
        label={t('navigation.screens.OnSite')}
        list={list}
        columns={columns}
        getRowLink={({visitId}) => visitId && getPath('AdminVisitDetail', {id: visitId})}
        emptyState={
          <EmptyState
            illustration="site"
            title={t('gate.onSite.emptyTitle')}
            message={t('gate.onSite.emptyMessage')}
          />
        }
      />
      <ConfirmDialog confirmation={checkOut} />
    </>
  );
}
