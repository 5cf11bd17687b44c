import {Box, Group, Text} from '@mantine/core';
import {Card} from '../layout/Card.jsx';
import {Avatar} from './Avatar.jsx';
import {ChipList} from './ChipList.jsx';

export function ProfileCard({name, subtitle, imageUri, chips = []}) {
  return (
    <Card component="div">
      <Group gap="lg">
        <Avatar name={name} imageUri={imageUri} size={64} />
        <Box flex="1 1 11rem" miw={0}>
          <Text variant="title">{name}</Text>
          <Text c="dimmed">{subtitle}</Text>
        </Box>
        {chips.length > 0 && <ChipList chips={chips} />}
      </Group>
    </Card>
  );
}
