import {Icon} from '../../../components/index.js';
import classes from './PhotoComparison.module.css';

export function PhotoComparison({photos}) {
  return (
    <div className={classes.photos}>
      {photos.map(({uri, label, placeholder}) => (
        <figure key={label}>
          {uri ? (
            <img className={classes.frame} src={uri} alt={label} />
          ) : (
            <div className={classes.frame}>
              <Icon name="image-off-outline" size={24} />
              {placeholder}
            </div>
          )}
          <figcaption>{label}</figcaption>
        </figure>
      ))}
    </div>
  );
}
