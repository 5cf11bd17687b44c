import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function CrashScreen({resetErrorBoundary}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.action'), onPress: resetErrorBoundary}}
      />
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  screen: {flex: 1, padding: spacing.lg, backgroundColor: colors.background},
});
