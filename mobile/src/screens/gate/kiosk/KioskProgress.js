import {describeProgress} from '@portico/client/kiosk';
import {StyleSheet} from 'react-native';
import {Card, Column, IconDisc, Text} from '../../../components/index.js';
import {useKioskLayout} from './useKioskLayout.js';

export function KioskProgress({checkName}) {
  const {isTablet} = useKioskLayout();
  return (
    <Card style={styles.card}>
      {describeProgress(checkName).map(({label, tone, icon}) => (
        <Column key={label} gap="xs" align="center">
          <IconDisc icon={icon} tone={tone} size={isTablet ? 52 : 32} />
          <Text variant={isTablet ? 'heading' : 'smallLabel'} color={tone}>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: 12,
  },
});
