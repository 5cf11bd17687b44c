import {SimpleGrid} from '@mantine/core';
import {useMediaQuery} from '@mantine/hooks';
import {useFaceAttempts} from '@portico/client/security';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  Dialog,
  EmptyState,
  FilterChips,
  ListRow,
  PagedList,
} from '../../../components/index.js';
import {AttemptDetails} from './AttemptDetails.jsx';

/** The selected attempt is beside the list on a desk, and in a dialog on a narrow screen. */
export function AttemptsTab() {
  const {t} = useTranslation();
  const {list, filter, emptyState} = useFaceAttempts();
  const isWide = useMediaQuery('(min-width: 62em)');
  const [selectedId, setSelectedId] = useState(null);
  const chosenAttempt = list.items.find(attempt => attempt.id === selectedId);
  const shownAttempt = chosenAttempt ?? (isWide ? list.items[0] : undefined);
  const details = shownAttempt && (
    <AttemptDetails key={shownAttempt.id} attemptId={shownAttempt.id} />
  );
  const isSplit = isWide && Boolean(shownAttempt);

  return (
    <SimpleGrid cols={isSplit ? 2 : 1} style={{alignItems: 'start'}}>
      <Card>
        <FilterChips label={t('security.outcome')} {...filter} />
        <PagedList
          list={list}
          emptyState={<EmptyState {...emptyState} />}
          renderItem={({id, name, subtitle, chip}) => (
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={subtitle}
              chip={chip}
              isSelected={id === shownAttempt?.id}
              onClick={() => setSelectedId(id)}
            />
          )}
        />
      </Card>
      {isSplit ? (
        <Card title={shownAttempt.name} pos="sticky" top="1rem">
          {details}
        </Card>
      ) : (
        <Dialog
          isOpen={Boolean(shownAttempt)}
          onClose={() => setSelectedId(null)}
          title={shownAttempt?.name}
        >
          {details}
        </Dialog>
      )}
    </SimpleGrid>
  );
}
