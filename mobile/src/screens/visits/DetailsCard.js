import {Card, DetailRow} from '../../components/index.js';

export function DetailsCard({details}) {
  return (
    <Card>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
