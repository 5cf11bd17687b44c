import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, RowList} from '../../components/index.js';

export function PunchesCard({punches}) {
  const {t} = useTranslation();
  return (
    <Card title={t('attendance.day.punches')}>
      {punches.length > 0 ? (
        <RowList>
          {punches.map(({id, ...row}) => (
            <ListRow key={id} {...row} />
          ))}
        </RowList>
      ) : (
        <Text c="dimmed">{t('attendance.day.noPunches')}</Text>
      )}
    </Card>
  );
}
