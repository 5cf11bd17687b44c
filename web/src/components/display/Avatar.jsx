import {getAvatarTone, getInitials} from '@portico/client/format';
import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './disc.module.css';
import {IconDisc} from './IconDisc.jsx';

export function Avatar({name, imageUri, size = 40}) {
  const style = {...getToneStyle(getAvatarTone(name)), '--size': `${size}px`};
  if (imageUri)
    return <img className={classes.disc} style={style} src={imageUri} alt={name ?? ''} />;
  if (!name) return <IconDisc icon="account-outline" tone="neutral" size={size} />;
  return (
    <span className={classes.disc} style={style} aria-hidden="true">
      {getInitials(name)}
    </span>
  );
}
