import {getMenuSections} from '@portico/client/navigation';
import {usePerson} from '@portico/client/session';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  TabHeader,
} from '../../components/index.js';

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
      <ListCard>
        <ListRow
          leading={<Avatar name={person.name} tone="accent" size={56} />}
          title={person.name}
          subtitle={person.email}
          caption={person.organisation?.name ?? person.company}
        />
      </ListCard>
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
