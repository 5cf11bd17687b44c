import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components/index.js';

export function OwnVisitCard({visit: {id, row, hasCard}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow {...row} isPadded={false} onPress={() => navigation.navigate('VisitDetail', {id})} />
      {hasCard && (
        <Button
          label={t('visits.actions.showCard')}
          icon="qrcode"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('VisitCard', {id})}
        />
      )}
    </Card>
  );
}
