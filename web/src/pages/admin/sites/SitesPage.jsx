import {organisationApi} from '@portico/client/organisation';
import {useSiteActions, useSiteList} from '@portico/client/sites';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionMenu,
  Card,
  ConfirmDialog,
  DataTable,
  EmptyState,
  IconDisc,
  Page,
  PersonLabel,
  StatusChip,
} from '../../../components/index.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';
import {NextSetupStep} from '../organisation/NextSetupStep.jsx';
import {SiteDialog} from './SiteDialog.jsx';

function renderSiteLabel({icon, tone, name, coordinatesText}) {
  return (
    <PersonLabel
      leading={<IconDisc icon={icon} tone={tone} />}
      name={name}
      subtitle={coordinatesText}
    />
  );
}

export function SitesPage() {
  const {t} = useTranslation();
  const list = useSiteList();
  const {removal, restoration} = useSiteActions();
  const [{from}] = useScreenParams();
  const {data: setupStatus} = organisationApi.useGetSetupStatusQuery();
  const isAddingFirstSite = from === 'setup' && setupStatus?.hasSite === false;
  const [dialog, setDialog] = useState(isAddingFirstSite ? {} : null);
  const addAction = {icon: 'plus', label: t('sites.add'), onClick: () => setDialog({})};

  function getMenuItems(site) {
    if (site.isArchived) {
      return [{icon: 'restore', label: t('sites.restore'), onClick: () => restoration.run(site)}];
    }
    return [
      {icon: 'pencil-outline', label: t('sites.edit'), onClick: () => setDialog({site})},
      {
        icon: 'trash-can-outline',
        tone: 'danger',
        label: t('sites.remove'),
        onClick: () => removal.open(site),
      },
    ];
  }

  const columns = [
    {key: 'name', header: t('common.site'), render: renderSiteLabel},
    {key: 'radius', header: t('sites.fields.radius'), render: site => site.radiusText},
    {key: 'timeZone', header: t('sites.fields.timeZone'), render: site => site.timeZoneText},
    {key: 'status', header: t('common.status'), render: site => <StatusChip {...site.chip} />},
    {
      key: 'actions',
      header: t('common.actions'),
      render: site => (
        <ActionMenu label={t('common.actionsFor', {name: site.name})} items={getMenuItems(site)} />
      ),
    },
  ];

  return (
    <Page
      title={t('navigation.screens.Sites')}
      subtitle={t('sites.subtitle')}
      actions={list.items.length > 0 && <ActionButton {...addAction} />}
    >
      <NextSetupStep screen="Sites" />
      <Card>
        <DataTable
          label={t('navigation.screens.Sites')}
          list={list}
          columns={columns}
          emptyState={
            <EmptyState
              illustration="site"
              title={t('sites.emptyTitle')}
              message={t('sites.emptyMessage')}
              action={addAction}
            />
          }
        />
      </Card>
      {dialog && <SiteDialog site={dialog.site} onClose={() => setDialog(null)} />}
      <ConfirmDialog confirmation={removal} />
    </Page>
  );
}
