import {usePagedList} from '../api/index.js';
import {formatDate} from '../format/index.js';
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
