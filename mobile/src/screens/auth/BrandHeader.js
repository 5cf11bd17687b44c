import {useTranslation} from 'react-i18next';
import {HeaderBar} from '../../components/headers/HeaderBar.js';
import {BrandMark, Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function BrandHeader({trailing}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <HeaderBar>
      <BrandMark size={36} />
      <Text variant="title" isFlexible style={styles.name}>
        {t('common.appName')}
      </Text>
      {trailing}
    </HeaderBar>
  );
}

const createStyles = ({spacing}) => ({
  name: {paddingLeft: spacing.md},
});
