import {Progress} from '@mantine/core';
import {useSetupSteps} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, QueryView, RowList, StatusChip} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

export function SetupStepsCard() {
  const {t} = useTranslation();
  const {query, steps, isComplete, doneFraction, progressText} = useSetupSteps();
  const tone = isComplete ? 'success' : 'primary';
  return (
    <QueryView query={query}>
      {() => (
        <Card
          title={t('navigation.screens.Setup')}
          action={<StatusChip label={progressText} tone={tone} />}
        >
          <Progress value={doneFraction * 100} color={tone} aria-label={progressText} />
          <RowList>
            {steps.map(({key, screen, isDone, ...row}) => (
              <ListRow key={key} to={getPath(screen, {from: 'setup'})} {...row} />
            ))}
          </RowList>
        </Card>
      )}
    </QueryView>
  );
}
