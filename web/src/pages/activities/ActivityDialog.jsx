import {Image, Text} from '@mantine/core';
import {useActivityPhoto} from '@portico/client/activities';
import {useTranslation} from 'react-i18next';
import {DetailRow, Dialog} from '../../components/index.js';

export function ActivityDialog({activity, onClose}) {
  const {t} = useTranslation();
  const photoUrl = useActivityPhoto(activity);
  const {title, note, detailRows} = activity;
  return (
    <Dialog isOpen onClose={onClose} title={title} size="36rem">
      {photoUrl && (
        <Image
          src={photoUrl}
          alt={t('activities.photoOf', {title})}
          mah="24rem"
          fit="contain"
          radius="md"
        />
      )}
      {note && <Text style={{whiteSpace: 'pre-line'}}>{note}</Text>}
      {detailRows.map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Dialog>
  );
}
