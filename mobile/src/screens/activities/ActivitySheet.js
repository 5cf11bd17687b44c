import {useActivityPhoto} from '@portico/client/activities';
import {useTranslation} from 'react-i18next';
import {BottomSheet, DetailRow, Text} from '../../components/index.js';
import {ActivityPhoto} from './ActivityPhoto.js';

export function ActivitySheet({activity, onClose}) {
  const {t} = useTranslation();
  const photoUri = useActivityPhoto(activity);
  const {title, note, detailRows} = activity;
  return (
    <BottomSheet isOpen onClose={onClose} title={title}>
      {photoUri && <ActivityPhoto uri={photoUri} label={t('activities.photoOf', {title})} />}
      {note && <Text>{note}</Text>}
      {detailRows.map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </BottomSheet>
  );
}
