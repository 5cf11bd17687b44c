import {useRegularisations} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  ListRow,
  Notice,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {CardHeading} from './CardHeading.js';
import {SuggestedDays} from './SuggestedDays.js';

export function RegularisationsScreen({navigation}) {
  const {t} = useTranslation();
  const {list, suggestions, pendingText, limitMessage} = useRegularisations();

  const listHeader = (
    <>
      {limitMessage && <Notice tone="warning" message={limitMessage} />}
      {suggestions && <SuggestedDays suggestions={suggestions} />}
      {list.items.length > 0 && (
        <CardHeading
          title={t('regularisation.myRequests')}
          chip={pendingText && {label: pendingText}}
        />
      )}
    </>
  );
  const renderRequest = ({id, title, timesText, reason, chip}) => (
    <ListRow
      icon="clock-edit-outline"
      title={title}
      subtitle={timesText}
      caption={reason}
      chip={chip}
      onPress={() => navigation.navigate('RegularisationDetail', {id})}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('regularisation.title')} />}
      floatingAction={
        !limitMessage && (
          <FloatingButton
            label={t('regularisation.newRequest')}
            onPress={() => navigation.navigate('RegularisationForm')}
          />
        )
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={list}
        header={listHeader}
        renderItem={renderRequest}
        emptyState={
          <EmptyState
            isCompact
            illustration="clock"
            title={t('regularisation.emptyTitle')}
            message={t('regularisation.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
