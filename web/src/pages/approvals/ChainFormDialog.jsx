import {useChainForm} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {ActionButton, FormDialog} from '../../components/index.js';
import {LevelEditor} from './LevelEditor.jsx';

export function ChainFormDialog({chain, onClose}) {
  const {t} = useTranslation();
  const {form, title, levels, canAddLevel, addLevel} = useChainForm(chain);
  return (
    <FormDialog
      isOpen
      onClose={onClose}
      title={title}
      form={form}
      submitLabel={t('approvals.chains.save')}
      size="36rem"
    >
      {levels.map(level => (
        <LevelEditor key={level.number} form={form} level={level} />
      ))}
      {canAddLevel && (
        <ActionButton
          label={t('approvals.chains.addLevel')}
          icon="plus"
          variant="light"
          onClick={addLevel}
        />
      )}
    </FormDialog>
  );
}
