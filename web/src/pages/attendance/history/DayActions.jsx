import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {CorrectionDialog} from '../CorrectionDialog.jsx';
import {RegularisationDialog} from '../RegularisationDialog.jsx';
import {useDialogSubject} from '../useDialogSubject.js';

export function DayActions({day, month}) {
  const {t} = useTranslation();
  const regularisation = useDialogSubject();
  const correction = useDialogSubject();
  return (
    <>
      {!day.isOwn && (
        <ActionButton
          variant="default"
          icon="calendar-month-outline"
          label={t('attendance.day.viewMonth')}
          to={getPath('Attendance', {month, personId: day.person.id})}
        />
      )}
      {day.isOwn && day.pendingRequestId && (
        <ActionButton
          variant="default"
          label={t('attendance.day.viewRequest')}
          to={getPath('RegularisationDetail', {id: day.pendingRequestId})}
        />
      )}
      {day.canRegularise && (
        <ActionButton
          variant={day.needsRegularising ? 'filled' : 'default'}
          icon="clock-edit-outline"
          label={t('regularisation.action')}
          onClick={() => regularisation.open(day.draft)}
        />
      )}
      {day.canCorrect && (
        <ActionButton
          icon="pencil-outline"
          label={t('attendance.correction.action')}
          onClick={() => correction.open(day)}
        />
      )}
      {regularisation.subject && (
        <RegularisationDialog draft={regularisation.subject} onClose={regularisation.close} />
      )}
      {correction.subject && (
        <CorrectionDialog day={correction.subject} onClose={correction.close} />
      )}
    </>
  );
}
