import {getFaceNotice} from '@portico/client/attendance';
import {usePerson} from '@portico/client/session';
import {useNavigation} from '@react-navigation/native';
import {Notice} from '../../components/index.js';

export function FaceNotice() {
  const navigation = useNavigation();
  const notice = getFaceNotice(usePerson());
  if (!notice) return null;

  const {actionLabel, ...noticeProps} = notice;
  const action = actionLabel && {
    label: actionLabel,
    onPress: () => navigation.navigate('FaceEnrolment'),
  };
  return <Notice {...noticeProps} action={action} />;
}
