import {Group} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Card, ChoiceField, IconButton, TextField} from '../../components/index.js';
import {LevelApprovers} from './LevelApprovers.jsx';

export function LevelEditor({form, level}) {
  const {t} = useTranslation();
  const textParams = {level: level.number};
  const title = t('approvals.level', textParams);
  const buttons = (
    <Group gap={0}>
      {level.moveUp && (
        <IconButton
          icon="arrow-up"
          label={t('approvals.chains.moveLevelUp', textParams)}
          onClick={level.moveUp}
        />
      )}
      {level.remove && (
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('approvals.chains.removeLevel', textParams)}
          onClick={level.remove}
        />
      )}
    </Group>
  );

  return (
    <Card role="group" aria-label={title} title={title} action={buttons}>
      <ChoiceField
        label={t('approvals.chains.kind')}
        hint={level.kindHint}
        options={level.kindOptions}
        value={level.kind}
        onChange={level.setKind}
      />
      {level.kind === 'people' && (
        <>
          <LevelApprovers level={level} />
          <TextField
            form={form}
            name={level.nameField}
            label={t('approvals.chains.levelName')}
            placeholder={t('approvals.chains.levelNamePlaceholder')}
            hint={t('common.optional')}
          />
        </>
      )}
    </Card>
  );
}
