import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, ListRow} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

export function KioskRow({kiosk, actions}) {
  const {t} = useTranslation();
  const actionSheet = useDisclosure();

  function runAction(action) {
    actionSheet.close();
    action.run();
  }

  return (
    <>
      <ListRow
        icon="tablet"
        tone="primary"
        title={kiosk.name}
        subtitle={joinDetails(kiosk.siteName, kiosk.cameraText)}
        caption={kiosk.lastSeenAt && t('gate.kiosks.lastContactAt', {time: kiosk.lastContactText})}
        chip={kiosk.chip}
        onPress={actionSheet.open}
      />
      <BottomSheet isOpen={actionSheet.isOpen} onClose={actionSheet.close} title={kiosk.name}>
        <View>
          {actions.map(action => (
            <ListRow
              key={action.label}
              icon={action.icon}
              tone={action.tone ?? 'primary'}
              title={action.label}
              onPress={() => runAction(action)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
