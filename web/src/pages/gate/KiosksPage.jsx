import {useKioskAdmin} from '@portico/client/gate';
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
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {NextSetupStep} from '../admin/organisation/NextSetupStep.jsx';
import {KioskFormDialog} from './KioskFormDialog.jsx';
import {PairingDialog} from './PairingDialog.jsx';

export function KiosksPage() {
  const {t} = useTranslation();
  const kioskAdmin = useKioskAdmin();
  const {list} = kioskAdmin;
  const mainAction = kioskAdmin.needsSite
    ? {label: t('gate.kiosks.needsSite'), to: getPath('Sites')}
    : {label: t('gate.kiosks.add'), icon: 'plus', onClick: kioskAdmin.openEditor};

  const renderName = ({name, siteName}) => (
    <PersonLabel
      name={name}
      subtitle={siteName}
      leading={<IconDisc icon="tablet" tone="primary" />}
    />
  );
  const renderMenu = kiosk => (
    <ActionMenu
      label={t('common.actionsFor', {name: kiosk.name})}
      items={kioskAdmin.listActions(kiosk).map(({run, ...item}) => ({...item, onClick: run}))}
    />
  );
  const columns = [
    {key: 'name', header: t('gate.kiosks.kiosk'), render: renderName},
    {key: 'camera', header: t('gate.kiosks.camera'), render: kiosk => kiosk.cameraText},
    {key: 'contact', header: t('gate.kiosks.lastContact'), render: kiosk => kiosk.lastContactText},
    {key: 'status', header: t('common.status'), render: kiosk => <StatusChip {...kiosk.chip} />},
    {key: 'actions', header: t('common.actions'), render: renderMenu},
  ];

  return (
    <Page
      title={t('navigation.screens.Kiosks')}
      subtitle={t('gate.kiosks.subtitle')}
      actions={list.items.length > 0 && <ActionButton {...mainAction} />}
    >
      <NextSetupStep screen="Kiosks" />
      <Card>
        <DataTable
          label={t('navigation.screens.Kiosks')}
          list={list}
          columns={columns}
          emptyState={
            <EmptyState
              illustration="kiosk"
              title={t('gate.kiosks.emptyTitle')}
              message={t('gate.kiosks.emptyMessage')}
              action={mainAction}
            />
          }
        />
      </Card>
      {kioskAdmin.editor && <KioskFormDialog kioskAdmin={kioskAdmin} />}
      {kioskAdmin.pairing && <PairingDialog kioskAdmin={kioskAdmin} />}
      <ConfirmDialog confirmation={kioskAdmin.revocation} />
      <ConfirmDialog confirmation={kioskAdmin.removal} />
    </Page>
  );
}
