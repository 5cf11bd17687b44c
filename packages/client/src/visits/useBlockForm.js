import {blockReasonSchema} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {visitsApi} from './visitsApi.js';

export function useBlockForm(visitorId) {
  const {t} = useTranslation();
  const [blockVisitor] = visitsApi.useBlockVisitorMutation();
  return useForm({
    schema: blockReasonSchema,
    initialValues: {reason: ''},
    onSubmit: ({reason}) => blockVisitor({visitorId, reason}).unwrap(),
    successMessage: t('visits.blocks.blocked'),
  });
}
