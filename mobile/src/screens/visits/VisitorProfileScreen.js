import {useVisitorProfile} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailsCard,
  ListCard,
  ListRow,
  ProfileCard,
  Screen,
  SectionHeader,
  TabHeader,
} from '../../components/index.js';

export function VisitorProfileScreen({navigation}) {
  const {t} = useTranslation();
  const {profile, contactDetails, identityRows} = useVisitorProfile();

  return (
    <Screen header={<TabHeader title={t('navigation.screens.VisitorProfile')} />}>
      <ProfileCard {...profile}>
        <Button
          label={t('visits.profile.edit')}
          icon="pencil-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('VisitorProfileForm')}
        />
      </ProfileCard>
      <SectionHeader title={t('visits.profile.identity')} />
      <ListCard>
        {identityRows.map(({screenName, ...row}) => (
          <ListRow key={screenName} {...row} onPress={() => navigation.navigate(screenName)} />
        ))}
      </ListCard>
      <SectionHeader title={t('visits.profile.contact')} />
      <DetailsCard details={contactDetails} />
    </Screen>
  );
}
