import {Skeleton} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Card, Icon, Notice, StatusChip} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {PulseRings} from '../PulseRings.jsx';
import {ShiftFigures} from '../ShiftFigures.jsx';
import classes from './TodayCard.module.css';

/** The button works before today's status has loaded, and when it fails to. */
export function TodayCard({today, errorText, onRetry}) {
  const {t} = useTranslation();

  return (
    <Card
      title={t('common.today')}
      description={today?.subtitle}
      action={today && <StatusChip {...today.chip} />}
    >
      <div className={classes.body}>
        <PulseRings
          tone={today?.buttonTone ?? 'primary'}
          component={Link}
          to={getPath('MarkAttendance')}
        >
          <Icon name="face-recognition" size={46} />
          {t('attendance.mark.title')}
        </PulseRings>
        {today && <ShiftFigures figures={today.figures} isStacked />}
        {!today && !errorText && <Skeleton height="100%" mih={54} radius="md" aria-busy />}
        {errorText && (
          <Notice
            tone="warning"
            title={t('attendance.home.loadFailed')}
            message={errorText}
            action={{label: t('common.retry'), onClick: onRetry}}
          />
        )}
      </div>
    </Card>
  );
}
