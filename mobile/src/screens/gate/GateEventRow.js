import {joinDetails} from '@portico/client/format';
import {Avatar, IconDisc, ListRow, Row, StatusChip, Text} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';

/** `event` is the result of describeGateEvent. */
export function GateEventRow({event}) {
  const openScreen = useOpenScreen();
  const {visitId, visitorName, temperatureText, overrideText} = event;
  return (
    <ListRow
      leading={
        visitorName ? <Avatar name={visitorName} /> : <IconDisc icon="qrcode" tone="neutral" />
      }
      title={event.title}
      subtitle={joinDetails(event.timeText, event.hostText)}
      caption={event.locationText}
      onPress={visitId ? () => openScreen('HostedVisitDetail', {id: visitId}) : undefined}
    >
      <Row gap="sm" isWrapping>
        <StatusChip {...event.chip} />
        {temperatureText && <Text variant="smallLabel">{temperatureText}</Text>}
      </Row>
      {overrideText && <Text variant="caption">{overrideText}</Text>}
    </ListRow>
  );
}
