import {usePathChoices} from '@portico/client/account';
import {useMeQuery, usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  Illustration,
  ListCard,
  ListRow,
  Notice,
  PageIntro,
  Screen,
} from '../../components/index.js';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {OnboardingHeader} from './OnboardingHeader.js';

const ILLUSTRATIONS = {visitor: 'visits', organisation: 'organisation'};

export function ChoosePathScreen({navigation}) {
  const {t} = useTranslation();
  const {email} = usePerson();
  const {refetch} = useMeQuery();
  const choices = usePathChoices();
  const isNarrow = useIsNarrow();

  return (
    <Screen header={<OnboardingHeader />} onRefresh={refetch} isCentred>
      <PageIntro title={t('account.choosePath.title')} message={t('account.choosePath.message')} />
      {choices.map(({key, title, subtitle, screen}) => (
        <ListCard key={key}>
          <ListRow
            accessibilityLabel={title}
            accessibilityHint={subtitle}
            leading={<Illustration name={ILLUSTRATIONS[key]} width={isNarrow ? 60 : 96} />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(screen)}
          />
        </ListCard>
      ))}
      <Notice message={t('account.choosePath.employeeHint', {email})} />
    </Screen>
  );
}
