import {Card} from '../layout/Card.jsx';
import {DetailRow} from './DetailRow.jsx';

export function DetailsCard({details, ...cardProps}) {
  return (
    <Card {...cardProps}>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
