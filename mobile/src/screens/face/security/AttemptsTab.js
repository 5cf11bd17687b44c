import {useFaceAttempts} from '@portico/client/security';
import {useState} from 'react';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  FilterChips,
  ListRow,
  PagedList,
} from '../../../components/index.js';
import {useDisclosure} from '../../../hooks/useDisclosure.js';
import {AttemptDetails} from './AttemptDetails.js';

export function AttemptsTab() {
  const {list, filter, emptyState} = useFaceAttempts();
  const sheet = useDisclosure();
  const [selectedAttempt, setSelectedAttempt] = useState(null);

  function openAttempt(attempt) {
    setSelectedAttempt(attempt);
    sheet.open();
  }

  return (
    <>
      <PagedList
        list={list}
        header={<FilterChips {...filter} />}
        emptyState={<EmptyState {...emptyState} />}
        renderItem={attempt => (
          <ListRow
            leading={<Avatar name={attempt.name} />}
            title={attempt.name}
            subtitle={attempt.subtitle}
            chip={attempt.chip}
            onPress={() => openAttempt(attempt)}
          />
        )}
      />
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={selectedAttempt?.name}>
        {selectedAttempt && <AttemptDetails attemptId={selectedAttempt.id} />}
      </BottomSheet>
    </>
  );
}
