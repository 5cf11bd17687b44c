import {useKioskDetails} from '@portico/client/kiosk';
import {StyleSheet, View} from 'react-native';
import {Row, Screen, Text} from '../../../components/index.js';
import {useKioskLayout} from './useKioskLayout.js';

/** With a `tone`, the frame is filled with that colour. */
export function KioskFrame({tone, leading, trailing, footer, children}) {
  const {title, time} = useKioskDetails();
  const {padding} = useKioskLayout();
  const color = tone ? 'onPrimary' : 'text';
  const header = (
    <Row style={{minHeight: 44 + padding, paddingHorizontal: padding}}>
      {leading}
      <Text variant="heading" color={color} isFlexible>
        {title}
      </Text>
      <Text variant="heading" color={color}>
        {time}
      </Text>
      {trailing}
    </Row>
  );

  return (
    <Screen header={header} footer={footer} backgroundColor={tone} isPadded={false}>
      <View style={[styles.content, {paddingHorizontal: padding}]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
