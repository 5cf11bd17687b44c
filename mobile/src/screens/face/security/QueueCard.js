import {Avatar, Button, ButtonRow, Card, ListRow} from '../../../components/index.js';
import {PhotoComparison} from './PhotoComparison.js';

export function QueueCard({item: {name, subtitle, photos, actions}}) {
  return (
    <Card>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={subtitle} isPadded={false} />
      {photos && <PhotoComparison photos={photos} />}
      <ButtonRow>
        {actions.map(({label, accessibilityLabel, isRefusal, run}) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={accessibilityLabel}
            variant={isRefusal ? 'outlined' : 'tonal'}
            tone={isRefusal ? 'danger' : 'primary'}
            isCompact
            onPress={run}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
