import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, DateInput, IconButton, SiteSelect} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

/** The header button that opens the sheet's site and date filters. */
export function SheetFilters({sheet: {isDay, siteField, dateField}}) {
  const {t} = useTranslation();
  const {isOpen, open, close} = useDisclosure();
  const title = t('attendance.sheet.filterTitle');
  return (
    <>
      <IconButton
        icon="tune-variant"
        accessibilityLabel={title}
        badgeCount={siteField.value ? 1 : 0}
        onPress={open}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={close}
        title={title}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <SiteSelect label={t('common.site')} emptyLabel={t('common.allSites')} {...siteField} />
        {isDay && <DateInput label={t('common.date')} {...dateField} />}
      </BottomSheet>
    </>
  );
}
