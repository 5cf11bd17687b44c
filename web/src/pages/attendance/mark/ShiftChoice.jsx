import {Card, ListRow, RowList} from '../../../components/index.js';
import {OutcomeView} from '../../face/OutcomeView.jsx';

export function ShiftChoice({choice, onChoose}) {
  return (
    <>
      <OutcomeView outcome={{...choice, illustration: 'clock'}} />
      <Card>
        <RowList>
          {choice.options.map(({punchType, ...row}) => (
            <ListRow key={punchType} {...row} onClick={() => onChoose(punchType)} />
          ))}
        </RowList>
      </Card>
    </>
  );
}
