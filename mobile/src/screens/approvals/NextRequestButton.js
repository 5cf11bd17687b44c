import {useApprovalInbox} from '@portico/client/approvals';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/index.js';

/** Opens another waiting request of `subject`, or goes back when there is none. */
export function NextRequestButton({subject, currentId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {list} = useApprovalInbox(subject);
  const nextItem = list.items.find(item => item.params.id !== currentId);

  if (!nextItem) {
    return (
      <Button
        label={t('common.done')}
        variant="outlined"
        isLoading={list.isLoading}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      label={t('approvals.detail.next')}
      onPress={() => navigation.replace('ApprovalDetail', nextItem.params)}
    />
  );
}
