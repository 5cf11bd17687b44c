import {useVisitorProfile} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DetailsCard,
  ListRow,
  Page,
  ProfileCard,
  RowList,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function VisitorProfilePage() {
  const {t} = useTranslation();
  const {profile, contactDetails, identityRows} = useVisitorProfile();
  const editButton = (
    <ActionButton
      variant="default"
      icon="pencil-outline"
      label={t('visits.profile.edit')}
      to={getPath('VisitorProfileForm')}
    />
  );

  return (
    <Page isNarrow title={t('navigation.screens.VisitorProfile')} actions={editButton}>
      <ProfileCard {...profile} />
      <Card title={t('visits.profile.identity')}>
        <RowList>
          {identityRows.map(({screenName, ...row}) => (
            <ListRow key={screenName} {...row} to={getPath(screenName)} />
          ))}
        </RowList>
      </Card>
      <DetailsCard title={t('visits.profile.contact')} details={contactDetails} />
    </Page>
  );
}
