import {useServices} from '@portico/client/services';
import {useSyncExternalStore} from 'react';
import {Toast} from './Toast.jsx';
import classes from './Toast.module.css';

export function ToastRegion() {
  const {toast} = useServices();
  const toasts = useSyncExternalStore(toast.subscribe, toast.getToasts);
  return (
    <div className={classes.region}>
      {toasts.map(entry => (
        <Toast key={entry.id} {...entry} onHide={toast.hide} />
      ))}
    </div>
  );
}
