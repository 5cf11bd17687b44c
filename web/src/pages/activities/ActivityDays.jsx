import {useMediaQuery} from '@mantine/hooks';
import {useState} from 'react';
import {Card, Dialog, RowList, SplitLayout} from '../../components/index.js';
import {ActivityDetails} from './ActivityDetails.jsx';
import {ActivityRow} from './ActivityRow.jsx';

// The width from which SplitLayout has two columns.
const SPLIT_VIEW_QUERY = '(min-width: 75em)';

/** The selected activity is beside the list in a wide window, and in a dialog in a narrow one. */
export function ActivityDays({days}) {
  const isSplitView = useMediaQuery(SPLIT_VIEW_QUERY, undefined, {getInitialValueInEffect: false});
  const [chosenActivity, setChosenActivity] = useState(null);
  const selectedActivity = chosenActivity ?? days[0].activities[0];
  const details = <ActivityDetails key={selectedActivity.id} activity={selectedActivity} />;
  const aside = isSplitView && (
    <Card title={selectedActivity.title} pos="sticky" top="1rem">
      {details}
    </Card>
  );

  return (
    <SplitLayout aside={aside}>
      {days.map(({id, title, activities}) => (
        <Card key={id} title={title}>
          <RowList>
            {activities.map(activity => (
              <ActivityRow
                key={activity.id}
                activity={activity}
                isSelected={isSplitView && activity.id === selectedActivity.id}
                onClick={() => setChosenActivity(activity)}
              />
            ))}
          </RowList>
        </Card>
      ))}
      {!isSplitView && chosenActivity && (
        <Dialog
          isOpen
          onClose={() => setChosenActivity(null)}
          title={chosenActivity.title}
          size="36rem"
        >
          {details}
        </Dialog>
      )}
    </SplitLayout>
  );
}
