import {Stack} from '@mantine/core';
import {useThermometerPairing} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {ActionButton, ListRow, Notice, RowList} from '../../../components/index.js';

export function ThermometerSettings({thermometer}) {
  const {t} = useTranslation();
  const {summary, notice, search, forgetDevice} = useThermometerPairing(thermometer);
  return (
    <Stack gap="sm">
      <RowList>
        <ListRow {...summary} />
      </RowList>
      {notice && <Notice tone={notice.tone} message={notice.message} />}
      <ActionButton
        variant="light"
        icon="magnify"
        label={t('kiosk.thermometer.find')}
        loading={search.isRunning}
        onClick={search.run}
      />
      {thermometer.device && (
        <ActionButton
          variant="subtle"
          label={t('kiosk.thermometer.forget')}
          onClick={forgetDevice}
        />
      )}
    </Stack>
  );
}
