import {KioskMessage} from './KioskMessage.jsx';
import {KioskProgress} from './KioskProgress.jsx';
import classes from './KioskStage.module.css';

/** A step's `visual` above its texts, or beside them in landscape. */
export function KioskStage({visual, title, message, checkName, children}) {
  return (
    <div className={classes.stage}>
      <div className={classes.visual}>{visual}</div>
      <div className={classes.texts}>
        <KioskMessage title={title} message={message} />
        {children && <div className={classes.actions}>{children}</div>}
        {checkName && <KioskProgress checkName={checkName} />}
      </div>
    </div>
  );
}
