import {getFaceNotice} from '@portico/client/attendance';
import {usePerson} from '@portico/client/session';
import {Notice} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

export function FaceNotice() {
  const notice = getFaceNotice(usePerson());
  if (!notice) return null;

  const {actionLabel, ...noticeProps} = notice;
  return (
    <Notice
      {...noticeProps}
      action={actionLabel && {label: actionLabel, to: getPath('FaceEnrolment')}}
    />
  );
}
