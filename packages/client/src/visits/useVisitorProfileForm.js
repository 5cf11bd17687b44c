import {visitorProfileSchema} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {visitsApi} from './visitsApi.js';

export function useVisitorProfileForm() {
  const {t} = useTranslation();
  const {kind, name, phone, company, govId} = usePerson();
  const [saveVisitorProfile] = visitsApi.useSaveVisitorProfileMutation();
  const isNew = kind !== 'visitor';
  const form = useForm({
    schema: visitorProfileSchema,
    initialValues: {name: name ?? '', phone: phone ?? '', company: company ?? ''},
    onSubmit: profile => saveVisitorProfile(profile).unwrap(),
    successMessage: isNew ? undefined : t('common.saved'),
  });
  const needsNewIdCheck = Boolean(govId) && form.values.name.trim() !== name;
  return {
    form,
    isNew,
    title: t(isNew ? 'visits.profile.newTitle' : 'visits.profile.edit'),
    submitLabel: t(isNew ? 'common.continue' : 'common.save'),
    warning: needsNewIdCheck ? t('visits.profile.nameWarning') : null,
  };
}
