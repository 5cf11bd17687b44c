import classes from './KioskMessage.module.css';

export function KioskMessage({title, message}) {
  return (
    <div role="alert">
      <h1 className={classes.title}>{title}</h1>
      <p className={classes.message}>{message}</p>
    </div>
  );
}
