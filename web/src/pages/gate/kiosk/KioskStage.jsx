import {describeProgress} from '@portico/client/kiosk';
import {StatusChip} from '../../../components/index.js';
import {KioskMessage} from './KioskMessage.jsx';
import classes from './KioskStage.module.css';

/** A step's `visual` above its texts, or beside them in landscape. */
export function KioskStage({visual, title, message, checkName, children}) {
  return (
    <div className={classes.stage}>
      <div className={classes.visual}>{visual}</div>
      <div className={classes.texts}>
        <KioskMessage title={title} message={message} />
        {children && <div className={classes.row}>{children}</div>}
        {checkName && (
          <div className={classes.row}>
            {describeProgress(checkName).map(chip => (
              <StatusChip key={chip.label} {...chip} />
            ))}
          </div>
        )}
      </div>
    </div>
  );
}
