import {useFaceReset, useResetQueue} from '@portico/client/security';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmationSheet, EmployeePickerSheet} from '../../../components/index.js';
import {useDisclosure} from '../../../hooks/useDisclosure.js';
import {QueueList} from './QueueList.js';

export function ResetsTab() {
  const {t} = useTranslation();
  const queue = useResetQueue();
  const reset = useFaceReset();
  const picker = useDisclosure();
  const label = t('security.resetEmployee');

  return (
    <>
      <QueueList queue={queue}>
        <Button
          label={label}
          icon="account-search-outline"
          variant="outlined"
          isCompact
          onPress={picker.open}
        />
      </QueueList>
      <EmployeePickerSheet
        title={label}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={reset.open}
      />
      <ConfirmationSheet confirmation={reset} />
    </>
  );
}
