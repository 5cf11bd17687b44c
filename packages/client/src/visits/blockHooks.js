import {blockReasonSchema} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatDate} from '../format/index.js';
import {useConfirmation, useForm} from '../forms/index.js';
import {i18n} from '../i18n/index.js';
import {visitsApi} from './visitsApi.js';

function describeBlock(block) {
  return {
    ...block,
    visitorName: block.visitorName ?? i18n.t('common.deletedPerson'),
    reason: block.reason ?? i18n.t('visits.blocks.documentOnly'),
    dateText: formatDate(block.createdAt),
  };
}

export function useBlockList() {
  return usePagedList(visitsApi.endpoints.listVisitorBlocks, undefined, {mapItem: describeBlock});
}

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

/** A confirmation that opens with the block's `id` and the `visitorName`. */
export function useUnblocking() {
  const {t} = useTranslation();
  const [unblockVisitor] = visitsApi.useUnblockVisitorMutation();
  return useConfirmation({
    describe: ({visitorName: name}) => ({
      title: t('visits.blocks.unblockTitle', {name}),
      message: t('visits.blocks.unblockMessage'),
      confirmLabel: t('visits.blocks.unblock'),
    }),
    onConfirm: ({id}) => unblockVisitor(id).unwrap(),
    successMessage: t('visits.blocks.unblocked'),
    isDestructive: false,
  });
}
