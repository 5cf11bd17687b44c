import {useTranslation} from 'react-i18next';
import {FieldRow, Notice, SiteField, TimeField} from '../../components/index.js';

export function ShiftFields({form, hints}) {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow>
        <TimeField form={form} name="inTime" label={t('attendance.checkIn')} />
        <TimeField form={form} name="outTime" label={t('attendance.checkOut')} />
      </FieldRow>
      {hints.notice && <Notice {...hints.notice} />}
      {hints.hasSiteChoice && (
        <SiteField
          form={form}
          name="siteId"
          label={t('common.site')}
          emptyLabel={hints.defaultSiteLabel}
        />
      )}
    </>
  );
}
