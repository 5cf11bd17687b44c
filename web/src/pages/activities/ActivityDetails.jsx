import {Image, Text} from '@mantine/core';
import {useActivityPhoto} from '@portico/client/activities';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../components/index.js';

export function ActivityDetails({activity}) {
  const {t} = useTranslation();
  const photoUrl = useActivityPhoto(activity);
  const {title, note, detailRows} = activity;
  return (
    <>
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
    </>
  );
}
