import {Box, Group, Text} from '@mantine/core';
import {QRCodeSVG} from 'qrcode.react';
import {useTranslation} from 'react-i18next';
import {Card, Logo, StatusChip} from '../../components/index.js';
import classes from './QrCard.module.css';

// The quiet zone that ISO/IEC 18004 requires.
const MARGIN_MODULES = 4;

export function QrCard({card}) {
  const {t} = useTranslation();

  return (
    <Card className={classes.card}>
      <Group gap="md" wrap="nowrap">
        <Logo size={36} />
        <Box flex={1} miw={0}>
          <Text variant="label">{card.organisationName}</Text>
          <Text variant="caption" className={classes.secondary}>
            {card.siteName}
          </Text>
        </Box>
        <StatusChip {...card.chip} />
      </Group>
      <QRCodeSVG
        className={classes.code}
        value={card.qrPayload}
        title={t('visits.card.qrLabel')}
        level="M"
        marginSize={MARGIN_MODULES}
      />
      <Box ta="center">
        <Text variant="title">{card.visitorName}</Text>
        <Text className={classes.secondary}>{card.meetingText}</Text>
      </Box>
      <dl className={classes.figures}>
        {card.figures.map(({label, value}) => (
          <div key={label}>
            <Text component="dt" variant="caption" className={classes.secondary}>
              {label}
            </Text>
            <Text component="dd" variant="heading">
              {value}
            </Text>
          </div>
        ))}
      </dl>
    </Card>
  );
}
