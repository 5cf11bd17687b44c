import {Group, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ConfirmDialog,
  EmptyState,
  FilterChips,
  PagedList,
  PersonLabel,
} from '../../../components/index.js';
import {AttemptDetails} from './AttemptDetails.jsx';
import {DecisionButtons} from './DecisionButtons.jsx';

/** `children` go above the items. */
export function QueueList({
  queue: {list, description, filter, emptyState, confirmation},
  children,
}) {
  const {t} = useTranslation();
  return (
    <Card>
      {filter && <FilterChips label={t('common.status')} {...filter} />}
      {children}
      {list.items.length > 0 && <Text c="dimmed">{description}</Text>}
      <PagedList
        list={list}
        emptyState={<EmptyState {...emptyState} />}
        renderItem={({name, subtitle, actions}) => (
          <Group justify="space-between" gap="md" py="md">
            <PersonLabel name={name} subtitle={subtitle} />
            <DecisionButtons actions={actions} />
          </Group>
        )}
      />
      <ConfirmDialog confirmation={confirmation}>
        {confirmation.attemptId && <AttemptDetails attemptId={confirmation.attemptId} />}
      </ConfirmDialog>
    </Card>
  );
}
