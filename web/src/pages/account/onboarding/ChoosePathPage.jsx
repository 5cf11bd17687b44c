import {Stack} from '@mantine/core';
import {usePathChoices} from '@portico/client/account';
import {useAccountDeletion} from '@portico/client/privacy';
import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ConfirmDialog,
  IconDisc,
  ListRow,
  Notice,
  TextLink,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {AccountLayout} from '../AccountLayout.jsx';

export function ChoosePathPage() {
  const {t} = useTranslation();
  const {email} = usePerson();
  const choices = usePathChoices();
  const {confirmation} = useAccountDeletion();
  return (
    <AccountLayout title={t('account.choosePath.title')} message={t('account.choosePath.message')}>
      <Stack gap="md">
        {choices.map(({key, screen, icon, tone, title, subtitle}) => (
          <Card key={key} component="div" px="lg" py="sm">
            <ListRow
              leading={<IconDisc icon={icon} tone={tone} size={52} />}
              title={title}
              subtitle={subtitle}
              to={getPath(screen)}
            />
          </Card>
        ))}
      </Stack>
      <Notice message={t('account.choosePath.employeeHint', {email})} />
      <TextLink c="dimmed" mx="auto" onClick={() => confirmation.open()}>
        {t('privacy.deletion.action')}
      </TextLink>
      <ConfirmDialog confirmation={confirmation} />
    </AccountLayout>
  );
}
