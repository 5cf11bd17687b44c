import {joinDetails} from '@portico/client/format';
import {useIdReviewList} from '@portico/client/govIds';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, EmptyState, ListRow, PagedList} from '../../components/index.js';

export function IdReviewsTab() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = useIdReviewList();

  function renderReview({id, visitorName, reasonText, documentText, openedText}) {
    return (
      <ListRow
        leading={<Avatar name={visitorName} />}
        title={visitorName}
        subtitle={reasonText}
        caption={joinDetails(documentText, openedText)}
        onPress={() => navigation.navigate('IdReview', {id})}
      />
    );
  }

  return (
    <PagedList
      list={list}
      renderItem={renderReview}
      emptyState={
        <EmptyState
          illustration="idCard"
          title={t('govId.review.emptyTitle')}
          message={t('govId.review.emptyMessage')}
        />
      }
    />
  );
}
