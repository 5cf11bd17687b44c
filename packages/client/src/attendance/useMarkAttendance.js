import {findCheckRefusal} from '@portico/domain/face';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientError} from '../api/index.js';
import {useErrorText} from '../i18n/index.js';
import {useIsOnline} from '../network/index.js';
import {useServices} from '../services/index.js';
import {usePerson} from '../session/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeMarkRefusal, isAttendanceRefusal} from './describeMarkRefusal.js';
import {describeMarkResult, describeShiftChoice} from './describeMarkSteps.js';

// The camera can stay open while the person leaves the site.
const MAX_POSITION_AGE_MS = 60000;

/**
 * The Mark Attendance flow. `step` goes from locating, through choosing when a previous shift can
 * still be ended, to capturing, and ends as done or refused.
 */
export function useMarkAttendance() {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {location} = useServices();
  const person = usePerson();
  const isOnline = useIsOnline();
  const [precheckMark] = attendanceApi.usePrecheckMarkMutation();
  const [markAttendance] = attendanceApi.useMarkAttendanceMutation();
  const [state, setState] = useState({step: 'locating'});

  async function runPrecheck(punchType) {
    // These two checks come first, to avoid a location prompt for a mark that must fail.
    if (!isOnline) throw new ClientError('NO_CONNECTION');
    const faceRefusal = findCheckRefusal({
      ...person.face,
      isLocked: person.faceStatus === 'locked',
    });
    if (faceRefusal) throw faceRefusal;

    const position = await location.getCurrentPosition();
    const {previousShift} = await precheckMark({...position, punchType}).unwrap();
    if (previousShift && !punchType) return {step: 'choosing', previousShift};
    return {step: 'capturing', punchType, position, locatedAt: Date.now()};
  }

  async function startPrecheck(punchType) {
    setState({step: 'locating'});
    setState(await runPrecheck(punchType).catch(error => ({step: 'refused', error})));
  }

  async function submitFrames({frames, idempotencyKey}) {
    const isPositionStale = Date.now() - state.locatedAt > MAX_POSITION_AGE_MS;
    const position = isPositionStale ? await location.getCurrentPosition() : state.position;
    return markAttendance({
      ...position,
      punchType: state.punchType,
      frames,
      idempotencyKey,
    }).unwrap();
  }

  function handleCaptureError(error) {
    if (isAttendanceRefusal(error)) setState({step: 'refused', error});
  }

  const startOnMount = useEffectEvent(startPrecheck);
  useEffect(() => {
    startOnMount();
  }, []);

  return {
    step: state.step,
    choice: state.previousShift && describeShiftChoice(t, state.previousShift),
    refusal: state.error && describeMarkRefusal({t, getErrorText}, state.error),
    result: state.record && describeMarkResult(t, state.record, person),
    captureProps: {
      offlineMessage: t('attendance.mark.offline'),
      onSubmit: submitFrames,
      onSuccess: record => setState({step: 'done', record}),
      onError: handleCaptureError,
    },
    choosePunchType: startPrecheck,
    retry: () => startPrecheck(),
  };
}
