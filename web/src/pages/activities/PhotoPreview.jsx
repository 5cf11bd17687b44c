import {Image} from '@mantine/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

export function PhotoPreview({photo}) {
  const {t} = useTranslation();
  const [url, setUrl] = useState(null);

  useEffect(() => {
    const objectUrl = URL.createObjectURL(photo);
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [photo]);

  return <Image src={url} alt={t('activities.form.chosenPhoto')} w={128} h={96} radius="md" />;
}
