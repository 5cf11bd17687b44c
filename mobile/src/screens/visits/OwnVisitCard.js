import {joinDetails} from '@portico/client/format';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components/index.js';

export function OwnVisitCard({visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = visit;

  return (
    <Card>
      <ListRow
        icon={visit.icon}
        tone={visit.tone}
        title={visit.organisationName}
        subtitle={visit.timeText}
        caption={joinDetails(visit.hostName, visit.siteName)}
        chip={visit.chip}
        isPadded={false}
        onPress={() => navigation.navigate('VisitDetail', {id})}
      />
      {visit.qrPayload && (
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
