import {useThermometerPairing} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Button, Column, ListRow, Notice} from '../../../components/index.js';
import {openSystemSettings} from '../../../services/permissions.js';

export function ThermometerSettings({thermometer}) {
  const {t} = useTranslation();
  const {summary, devices, notice, search, pairDevice, forgetDevice} =
    useThermometerPairing(thermometer);
  const settingsAction = {label: t('common.openSettings'), onPress: openSystemSettings};

  return (
    <Column gap="sm">
      <ListRow {...summary} />
      {notice && (
        <Notice
          tone={notice.tone}
          message={notice.message}
          action={notice.isDenied ? settingsAction : undefined}
        />
      )}
      {devices.map(device => (
        <Button
          key={device.id}
          icon="bluetooth-connect"
          label={t('kiosk.thermometer.pairWith', {name: device.name})}
          isCompact
          onPress={() => pairDevice(device)}
        />
      ))}
      <Button
        variant="tonal"
        icon="magnify"
        label={t('kiosk.thermometer.find')}
        isCompact
        isLoading={search.isRunning}
        onPress={search.run}
      />
      {thermometer.device && (
        <Button
          variant="text"
          label={t('kiosk.thermometer.forget')}
          isCompact
          onPress={forgetDevice}
        />
      )}
    </Column>
  );
}
