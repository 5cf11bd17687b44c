import {govIdSchema, ID_SCAN_RETENTION_DAYS, ID_TYPES, listIdSides} from '@portico/domain/govIds';
import {useTranslation} from 'react-i18next';
import {mixed} from 'yup';
import {useForm} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {govIdsApi} from './govIdsApi.js';

const NO_SCANS = {front: null, back: null};

function scanField(side) {
  const isComplete = (scan, {parent}) =>
    Boolean(scan) || !listIdSides(parent.idType).includes(side);
  return mixed().nullable().test('idScan', '${path} must hold a scan', isComplete);
}

const govIdFormSchema = govIdSchema.shape({front: scanField('front'), back: scanField('back')});

/** The value of each of `scanFields` is `{file, previewUri}`, or null. */
export function useGovIdForm() {
  const {t} = useTranslation();
  const {govId, hasBookedVisit} = usePerson();
  const [submitGovId] = govIdsApi.useSubmitGovIdMutation();
  const form = useForm({
    schema: govIdFormSchema,
    initialValues: {idType: govId?.idType ?? ID_TYPES[0], idNumber: '', ...NO_SCANS},
    onSubmit({idType, idNumber, ...scans}) {
      const images = listIdSides(idType).map(side => scans[side].file);
      return submitGovId({idType, idNumber, images}).unwrap();
    },
  });

  const {idType} = form.values;
  const canLoseApprovals = hasBookedVisit && ['verified', 'manual_review'].includes(govId?.status);
  return {
    form,
    typeField: {
      label: t('govId.form.type'),
      options: ID_TYPES.map(value => ({value, label: t(`govId.types.${value}`)})),
      onChange: value => value !== idType && form.setValues({idType: value, ...NO_SCANS}),
    },
    scanFields: listIdSides(idType).map(side => ({
      name: side,
      label: t(`govId.sides.${idType === 'passport' ? 'photoPage' : side}`),
    })),
    warning: canLoseApprovals ? t('govId.form.replacementWarning') : null,
    privacyText: t('govId.form.privacy', {days: ID_SCAN_RETENTION_DAYS}),
    submitLabel: t(form.isSubmitting ? 'govId.form.checking' : 'govId.form.submit'),
  };
}
