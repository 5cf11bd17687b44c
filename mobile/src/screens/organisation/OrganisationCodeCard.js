import {useAction} from '@portico/client/forms';
import {useOrganisationCode} from '@portico/client/organisation';
import {useServices} from '@portico/client/services';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Button, Card, CopyField, Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function OrganisationCodeCard() {
  const {t} = useTranslation();
  const {files} = useServices();
  const styles = useStyles(createStyles);
  const {code, link, shareText} = useOrganisationCode();
  const sharing = useAction(() => files.shareText(shareText));

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {t('organisation.code.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('organisation.code.message')}
        </Text>
      </View>
      <CopyField label={t('organisation.code.label')} value={code} isProminent />
      <View accessible role="img" aria-label={t('organisation.code.qrLabel')} style={styles.qrCode}>
        <QRCode value={link} size={148} quietZone={16} />
      </View>
      <Button
        label={t('organisation.code.share')}
        icon="share-variant-outline"
        variant="outlined"
        isCompact
        onPress={sharing.run}
      />
    </Card>
  );
}

const createStyles = ({radius}) => ({
  qrCode: {alignSelf: 'center', overflow: 'hidden', borderRadius: radius.control},
});
