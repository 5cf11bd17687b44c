import {Center} from '@mantine/core';
import {useOrganisationCode} from '@portico/client/organisation';
import {COLORS, RADIUS} from '@portico/client/theme';
import {QRCodeSVG} from 'qrcode.react';
import {useTranslation} from 'react-i18next';
import {Card, CopyField} from '../../../components/index.js';
import {ShareBookingLinkButton} from './ShareBookingLinkButton.jsx';

export function OrganisationCodeCard() {
  const {t} = useTranslation();
  const {code, link} = useOrganisationCode();
  return (
    <Card title={t('organisation.code.title')} description={t('organisation.code.message')}>
      <CopyField isLarge label={t('organisation.code.label')} value={code} />
      <CopyField label={t('organisation.code.link')} value={link} />
      <Center>
        <QRCodeSVG
          value={link}
          title={t('organisation.code.qrLabel')}
          size={148}
          marginSize={3}
          fgColor={COLORS.light.text}
          style={{borderRadius: RADIUS.control}}
        />
      </Center>
      <ShareBookingLinkButton />
    </Card>
  );
}
