import {useSiteActions, useSiteList} from '@portico/client/sites';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/index.js';

export function SitesScreen({navigation}) {
  const {t} = useTranslation();
  const list = useSiteList();
  const {restoration} = useSiteActions();
  const addAction = {label: t('sites.add'), onPress: () => navigation.navigate('SiteForm')};

  function renderSite(site) {
    const {icon, tone, name, subtitle} = site;
    if (site.isArchived) {
      const restoreButton = (
        <IconButton
          icon="restore"
          color="primary"
          accessibilityLabel={`${t('sites.restore')}: ${name}`}
          onPress={() => restoration.run(site)}
        />
      );
      return (
        <ListRow icon={icon} tone={tone} title={name} chip={site.chip} trailing={restoreButton} />
      );
    }
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={subtitle}
        caption={site.coordinatesText}
        onPress={() => navigation.navigate('SiteForm', {site})}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.Sites')} subtitle={t('sites.subtitle')} />}
      floatingAction={list.items.length > 0 && <FloatingButton {...addAction} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={list}
        renderItem={renderSite}
        emptyState={
          <EmptyState
            illustration="site"
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
