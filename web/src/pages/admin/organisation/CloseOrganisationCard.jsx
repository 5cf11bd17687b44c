import {Button} from '@mantine/core';
import {useOrganisationClosure} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {Card, ConfirmDialog} from '../../../components/index.js';

export function CloseOrganisationCard() {
  const {t} = useTranslation();
  const {canClose, message, confirmation} = useOrganisationClosure();
  return (
    <Card
      title={t('organisation.close.title')}
      description={message}
      action={
        <Button
          variant="light"
          color="danger"
          disabled={!canClose}
          onClick={() => confirmation.open()}
        >
          {t('organisation.close.action')}
        </Button>
      }
    >
      <ConfirmDialog confirmation={confirmation} />
    </Card>
  );
}
