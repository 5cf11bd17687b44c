import {getMenuSections} from '@portico/client/navigation';
import {usePerson} from '@portico/client/session';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, Screen, SectionHeader, TabHeader} from '../../components/index.js';
import {AccountCard} from './AccountCard.js';

const SECTION_TONES = {
  work: 'primary',
  admin: 'accent',
  gate: 'success',
  organisation: 'warning',
  data: 'primary',
  account: 'neutral',
};

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const person = usePerson();

  return (
    <Screen header={<TabHeader title={t('navigation.screens.More')} />}>
      <AccountCard />
      {getMenuSections(person).map(section => (
        <Fragment key={section.key}>
          <SectionHeader title={section.title} />
          <ListCard>
            {section.items.map(item => (
              <ListRow
                key={item.name}
                icon={item.icon}
                tone={SECTION_TONES[section.key]}
                title={item.label}
                onPress={() => navigation.navigate(item.name)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
