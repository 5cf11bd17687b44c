import {useKioskAdmin} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {
  ConfirmationSheet,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {KioskFormSheet} from './KioskFormSheet.js';
import {KioskRow} from './KioskRow.js';
import {PairingSheet} from './PairingSheet.js';

export function KiosksScreen({navigation}) {
  const {t} = useTranslation();
  const kioskAdmin = useKioskAdmin();
  const {list} = kioskAdmin;
  const mainAction = kioskAdmin.needsSite
    ? {label: t('gate.kiosks.needsSite'), onPress: () => navigation.navigate('SiteForm')}
    : {label: t('gate.kiosks.add'), onPress: kioskAdmin.openEditor};

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<StackHeader title={t('navigation.screens.Kiosks')} />}
      floatingAction={list.items.length > 0 && <FloatingButton {...mainAction} />}
    >
      <PagedList
        list={list}
        renderItem={kiosk => <KioskRow kiosk={kiosk} actions={kioskAdmin.listActions(kiosk)} />}
        emptyState={
          <EmptyState
            illustration="kiosk"
            title={t('gate.kiosks.emptyTitle')}
            message={t('gate.kiosks.emptyMessage')}
            action={mainAction}
          />
        }
      />
      {kioskAdmin.editor && <KioskFormSheet kioskAdmin={kioskAdmin} />}
      {kioskAdmin.pairing && <PairingSheet kioskAdmin={kioskAdmin} />}
      <ConfirmationSheet confirmation={kioskAdmin.revocation} />
      <ConfirmationSheet confirmation={kioskAdmin.removal} />
    </Screen>
  );
}
