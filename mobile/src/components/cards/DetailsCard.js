import {DetailRow} from '../lists/DetailRow.js';
import {Card} from './Card.js';

export function DetailsCard({details}) {
  return (
    <Card>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
