import {Card, DetailRow} from '../../components/index.js';

export function DetailsCard({title, details, children}) {
  return (
    <Card title={title}>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {children}
    </Card>
  );
}
