import {SimpleGrid, Text} from '@mantine/core';
import {useDuplicateQueue} from '@portico/client/security';
import {
  Card,
  ConfirmDialog,
  EmptyState,
  ListStates,
  PersonLabel,
} from '../../../components/index.js';
import {DecisionButtons} from './DecisionButtons.jsx';
import {PhotoComparison} from './PhotoComparison.jsx';

export function DuplicatesTab() {
  const {list, description, emptyState, confirmation} = useDuplicateQueue();
  return (
    <Card>
      <ListStates list={list} emptyState={<EmptyState {...emptyState} />}>
        <Text c="dimmed">{description}</Text>
        <SimpleGrid cols={{base: 1, sm: 2}}>
          {list.items.map(({id, name, subtitle, photos, actions}) => (
            <Card key={id}>
              <PersonLabel name={name} subtitle={subtitle} />
              <PhotoComparison photos={photos} />
              <DecisionButtons actions={actions} grow />
            </Card>
          ))}
        </SimpleGrid>
      </ListStates>
      <ConfirmDialog confirmation={confirmation} />
    </Card>
  );
}
