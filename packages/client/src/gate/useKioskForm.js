import {CAMERA_TYPES} from '@portico/domain/face';
import {createKioskSchema, kioskSettingsSchema} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {useSiteOptions} from '../sites/index.js';
import {gateApi} from './gateApi.js';

/** The form of a `useKioskAdmin` editor. Adding a kiosk leads to its pairing code. */
export function useKioskForm({editor: {kiosk}, closeEditor, showPairing}) {
  const {t} = useTranslation();
  const {sites} = useSiteOptions();
  const [createKiosk] = gateApi.useCreateKioskMutation();
  const [updateKiosk] = gateApi.useUpdateKioskMutation();

  async function saveKiosk(values) {
    if (kiosk) await updateKiosk({...values, id: kiosk.id}).unwrap();
    else showPairing(await createKiosk(values).unwrap());
    closeEditor();
  }

  return {
    form: useForm({
      schema: kiosk ? kioskSettingsSchema : createKioskSchema,
      initialValues: {
        name: kiosk?.name ?? '',
        siteId: sites.length === 1 ? sites[0].id : null,
        cameraType: kiosk?.cameraType ?? 'phone',
      },
      onSubmit: saveKiosk,
      successMessage: kiosk && t('common.saved'),
    }),
    isNew: !kiosk,
    title: t(kiosk ? 'gate.kiosks.edit' : 'gate.kiosks.add'),
    submitLabel: t(kiosk ? 'common.save' : 'gate.kiosks.getCode'),
    cameraOptions: CAMERA_TYPES.map(value => ({
      value,
      label: t(`gate.kiosks.cameraTypes.${value}`),
    })),
  };
}
