import {useSetupPrompt} from '@portico/client/attendance';
import {useNavigation} from '@react-navigation/native';
import {ListCard, ListRow, ProgressBar} from '../../components/index.js';

export function SetupPrompt() {
  const navigation = useNavigation();
  const prompt = useSetupPrompt();
  if (!prompt) return null;

  return (
    <ListCard>
      <ListRow
        icon="format-list-checks"
        title={prompt.title}
        subtitle={prompt.progressText}
        onPress={() => navigation.navigate('Setup')}
      >
        <ProgressBar
          fraction={prompt.doneFraction}
          tone="primary"
          accessibilityLabel={prompt.progressText}
        />
      </ListRow>
    </ListCard>
  );
}
