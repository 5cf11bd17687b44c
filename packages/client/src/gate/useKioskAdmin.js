import {KIOSK_HEARTBEAT_SECONDS} from '@portico/domain/gate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatTimeAgo} from '../format/index.js';
import {useAction, useConfirmation} from '../forms/index.js';
import {i18n} from '../i18n/index.js';
import {useSiteOptions} from '../sites/index.js';
import {gateApi} from './gateApi.js';

const STATUS_APPEARANCES = {
  online: {tone: 'success', icon: 'check'},
  offline: {tone: 'danger', icon: 'wifi-off'},
  unpaired: {tone: 'warning', icon: 'link-variant'},
  revoked: {tone: 'neutral', icon: 'link-variant-off'},
};

function describeKiosk(kiosk) {
  const {status, cameraType, lastSeenAt} = kiosk;
  return {
    ...kiosk,
    cameraText: i18n.t(`gate.kiosks.cameraTypes.${cameraType}`),
    lastContactText: lastSeenAt ? formatTimeAgo(lastSeenAt) : i18n.t('gate.kiosks.never'),
    chip: {...STATUS_APPEARANCES[status], label: i18n.t(`gate.kiosks.statuses.${status}`)},
  };
}

function useKioskConfirmation(actionName, mutate) {
  const {t} = useTranslation();
  return useConfirmation({
    describe: ({name}) => ({
      title: t(`gate.kiosks.${actionName}.title`, {name}),
      message: t(`gate.kiosks.${actionName}.message`),
      confirmLabel: t(`gate.kiosks.${actionName}.label`),
    }),
    onConfirm: kiosk => mutate(kiosk.id).unwrap(),
    successMessage: t(`gate.kiosks.${actionName}.success`),
  });
}

/**
 * The admin's list of kiosks. `editor` is `{kiosk?}` while the form is open, and `pairing` is a
 * kiosk with its `pairingCode` while that is shown.
 */
export function useKioskAdmin() {
  const {t} = useTranslation();
  const {isEmpty: needsSite} = useSiteOptions();
  const [editor, setEditor] = useState(null);
  const [pairing, setPairing] = useState(null);
  const [renewPairingCode] = gateApi.useRenewPairingCodeMutation();
  const [revokeKiosk] = gateApi.useRevokeKioskMutation();
  const [removeKiosk] = gateApi.useRemoveKioskMutation();
  const revocation = useKioskConfirmation('revoke', revokeKiosk);
  const removal = useKioskConfirmation('remove', removeKiosk);
  const codeRenewal = useAction(async ({id}) => setPairing(await renewPairingCode(id).unwrap()));
  const list = usePagedList(gateApi.endpoints.listKiosks, {}, {mapItem: describeKiosk});
  // No event announces a missed kiosk heartbeat.
  gateApi.endpoints.listKiosks.useInfiniteQuerySubscription(
    {},
    {pollingInterval: 1000 * KIOSK_HEARTBEAT_SECONDS},
  );

  function listActions(kiosk) {
    const isPaired = ['online', 'offline'].includes(kiosk.status);
    return [
      {label: t('gate.kiosks.newCode'), icon: 'link-variant', run: () => codeRenewal.run(kiosk)},
      {label: t('common.edit'), icon: 'pencil-outline', run: () => setEditor({kiosk})},
      isPaired && {
        label: t('gate.kiosks.revoke.label'),
        icon: 'link-variant-off',
        tone: 'danger',
        run: () => revocation.open(kiosk),
      },
      {
        label: t('gate.kiosks.remove.label'),
        icon: 'trash-can-outline',
        tone: 'danger',
        run: () => removal.open(kiosk),
      },
    ].filter(Boolean);
  }

  return {
    list,
    needsSite,
    listActions,
    revocation,
    removal,
    codeRenewal,
    editor,
    openEditor: () => setEditor({}),
    closeEditor: () => setEditor(null),
    pairing,
    hasPaired: list.items.some(
      ({id, pairedAt}) => id === pairing?.id && pairedAt !== pairing.pairedAt,
    ),
    showPairing: setPairing,
    closePairing: () => setPairing(null),
  };
}
