import {useChainForm} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {Button, FormScreen} from '../../components/index.js';
import {LevelEditor} from './LevelEditor.js';

export function ApprovalChainFormScreen({route}) {
  const {t} = useTranslation();
  const {form, title, levels, canAddLevel, addLevel} = useChainForm(route.params.chain);
  return (
    <FormScreen title={title} form={form} submitLabel={t('approvals.chains.save')}>
      {levels.map(level => (
        <LevelEditor key={level.number} form={form} level={level} />
      ))}
      {canAddLevel && (
        <Button
          label={t('approvals.chains.addLevel')}
          icon="plus"
          variant="outlined"
          onPress={addLevel}
        />
      )}
    </FormScreen>
  );
}
