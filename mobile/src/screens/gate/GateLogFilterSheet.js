import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  ButtonRow,
  DateInput,
  Select,
  SiteSelect,
} from '../../components/index.js';

export function GateLogFilterSheet({gateLog, isOpen, onClose}) {
  const {t} = useTranslation();
  const footer = (
    <ButtonRow>
      <Button variant="outlined" label={t('common.clear')} onPress={gateLog.clearFilters} />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('gate.log.filters')} footer={footer}>
      <SiteSelect
        label={t('common.site')}
        emptyLabel={t('common.allSites')}
        {...gateLog.siteFilter}
      />
      <Select label={t('gate.log.reason')} {...gateLog.reasonFilter} />
      <DateInput
        label={t('common.date')}
        placeholder={t('gate.log.anyDate')}
        {...gateLog.dateFilter}
      />
    </BottomSheet>
  );
}
