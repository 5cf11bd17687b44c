import {describeChain} from '@portico/client/approvals';
import {Card, Divider, IconButton, IconDisc, Row, Text} from '../../components/index.js';
import {ApprovalStep} from './ApprovalStep.js';

export function ChainCard({chain, onEdit}) {
  const {icon, tone, title, editLabel, steps} = describeChain(chain);
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <Text role="heading" variant="heading" isFlexible>
          {title}
        </Text>
        <IconButton
          icon="pencil-outline"
          color="primary"
          accessibilityLabel={editLabel}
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
