import {useSyncStatus} from '@portico/client/offline';
import {Link} from 'react-router';
import {Icon} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './SyncBar.module.css';

export function SyncBar() {
  const status = useSyncStatus();
  return (
    <div aria-live="polite">
      {status && (
        <Link to={getPath('SyncQueue')} className={classes.bar} style={getToneStyle(status.tone)}>
          <Icon name={status.icon} size={18} />
          {status.text}
          <Icon name="chevron-right" size={18} />
        </Link>
      )}
    </div>
  );
}
