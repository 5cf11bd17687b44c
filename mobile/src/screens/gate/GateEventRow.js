import {joinDetails} from '@portico/client/format';
import {Avatar, IconDisc, ListRow, Text} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';

/** `event` is the result of describeGateEvent. */
export function GateEventRow({event}) {
  const openScreen = useOpenScreen();
  const {visitId, visitorName, overrideText} = event;
  return (
    <ListRow
      leading={
        visitorName ? <Avatar name={visitorName} /> : <IconDisc icon="qrcode" tone="neutral" />
      }
      title={event.title}
      subtitle={joinDetails(event.timeText, event.temperatureText)}
      caption={joinDetails(event.locationText, event.hostText)}
      chip={event.chip}
      onPress={visitId ? () => openScreen('HostedVisitDetail', {id: visitId}) : undefined}
    >
      {overrideText && <Text variant="caption">{overrideText}</Text>}
    </ListRow>
  );
}
