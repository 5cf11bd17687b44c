import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Line} from 'react-native-svg';
import {BrandMark, ListRow, Row, Text} from '../../components/index.js';
import {useStyles, useTheme} from '../../theme/index.js';

const MAX_QR_SIZE = 320;
// Leaves the code a quiet zone on each side.
const QR_SHARE_OF_WIDTH = 0.68;

export function QrCard({card}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.card}>
      <ListRow
        leading={<BrandMark size={36} />}
        title={card.organisationName}
        subtitle={card.siteName}
        chip={card.chip}
        isPadded={false}
      />
      <View accessible role="img" accessibilityLabel={t('visits.card.qrLabel')} style={styles.code}>
        <QRCode
          value={card.qrPayload}
          size={Math.min(Math.round(width * QR_SHARE_OF_WIDTH), MAX_QR_SIZE)}
        />
      </View>
      <View>
        <Text variant="title" align="center">
          {card.visitorName}
        </Text>
        <Text color="textSecondary" align="center">
          {card.meetingText}
        </Text>
      </View>
      {/* iOS draws no dashed border on a single side of a view. */}
      <Svg height={2} width="100%">
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <Row gap="sm" align="flex-start">
        {card.figures.map(({label, value}) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="heading" align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  card: {
    gap: spacing.lg,
    marginHorizontal: spacing.xs,
    marginVertical: spacing.sm,
    padding: spacing.xl,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  code: {alignSelf: 'center', marginVertical: spacing.md},
  figure: {flex: 1},
});
