import {Button} from '@mantine/core';
import {useTranslation} from 'react-i18next';

export function RegulariseButton({day, onRegularise}) {
  const {t} = useTranslation();
  return (
    <Button
      variant="light"
      size="sm"
      aria-label={t('regularisation.actionFor', {date: day.title})}
      onClick={() => onRegularise(day.draft)}
    >
      {t('regularisation.action')}
    </Button>
  );
}
