import {useNavigation} from '@react-navigation/native';
import {
  Column,
  ListCard,
  ListRow,
  ListSkeleton,
  ProgressBar,
  QueryView,
  Text,
} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

/** `setup` is the result of useSetupSteps. */
export function SetupSteps({setup}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {query, steps, isComplete, doneFraction, progressText} = setup;

  function openStep({screen, isDone}) {
    // Without a site, the list would hold nothing but a button to the form.
    navigation.navigate(screen === 'Sites' && !isDone ? 'SiteForm' : screen);
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={steps.length} />}>
      {() => (
        <ListCard>
          <Column gap="sm" style={styles.progress}>
            <Text variant="heading">{progressText}</Text>
            <ProgressBar
              fraction={doneFraction}
              tone={isComplete ? 'success' : 'primary'}
              accessibilityLabel={progressText}
            />
          </Column>
          {steps.map(({key, screen, isDone, icon, tone, title, subtitle, chip}) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={subtitle}
              chip={chip}
              onPress={() => openStep({screen, isDone})}
            />
          ))}
        </ListCard>
      )}
    </QueryView>
  );
}

const createStyles = ({spacing}) => ({
  progress: {paddingTop: spacing.md, paddingBottom: spacing.lg},
});
