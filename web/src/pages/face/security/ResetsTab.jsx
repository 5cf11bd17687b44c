import {useFaceReset, useResetQueue} from '@portico/client/security';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, EmployeeField} from '../../../components/index.js';
import {QueueList} from './QueueList.jsx';

export function ResetsTab() {
  const {t} = useTranslation();
  const queue = useResetQueue();
  const reset = useFaceReset();

  return (
    <QueueList queue={queue}>
      <EmployeeField
        label={t('security.resetEmployee')}
        value={null}
        onChange={(id, option) => id && reset.open({id, name: option.label})}
        maw="24rem"
      />
      <ConfirmDialog confirmation={reset} />
    </QueueList>
  );
}
