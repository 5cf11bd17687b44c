import {describeChain} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {Button, Card, Divider, IconDisc, Row, Text} from '../../components/index.js';
import {ApprovalStep} from './ApprovalStep.js';

export function ChainCard({chain, onEdit}) {
  const {t} = useTranslation();
  const {icon, tone, title, editLabel, steps} = describeChain(chain);
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <Text role="heading" variant="heading" isFlexible>
          {title}
        </Text>
        <Button
          label={t('common.edit')}
          accessibilityLabel={editLabel}
          variant="tonal"
          isCompact
          onPress={onEdit}
        />
      </Row>
      <Divider />
      {steps.map(step => (
        <ApprovalStep key={step.key} step={step} />
      ))}
    </Card>
  );
}
