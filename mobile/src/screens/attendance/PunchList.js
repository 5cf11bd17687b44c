import {useTranslation} from 'react-i18next';
import {Card, ListCard, ListRow, SectionHeader, Text} from '../../components/index.js';

export function PunchList({punches}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('attendance.day.punches')} />
      {punches.length > 0 ? (
        <ListCard>
          {punches.map(({id, ...row}) => (
            <ListRow key={id} {...row} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="textSecondary">{t('attendance.day.noPunches')}</Text>
        </Card>
      )}
    </>
  );
}
