import {useTranslation} from 'react-i18next';
import {Card, ChoiceChips, IconButton, Row, Text, TextField} from '../../components/index.js';
import {LevelApprovers} from './LevelApprovers.js';

export function LevelEditor({form, level}) {
  const {t} = useTranslation();
  const textParams = {level: level.number};
  return (
    <Card>
      <Row gap="xs">
        <Text role="heading" variant="heading" isFlexible>
          {t('approvals.level', textParams)}
        </Text>
        {level.moveUp && (
          <IconButton
            icon="arrow-up"
            accessibilityLabel={t('approvals.chains.moveLevelUp', textParams)}
            onPress={level.moveUp}
          />
        )}
        {level.remove && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            accessibilityLabel={t('approvals.chains.removeLevel', textParams)}
            onPress={level.remove}
          />
        )}
      </Row>
      <ChoiceChips
        label={t('approvals.chains.kind')}
        options={level.kindOptions}
        value={level.kind}
        onChange={level.setKind}
        hint={level.kindHint}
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
