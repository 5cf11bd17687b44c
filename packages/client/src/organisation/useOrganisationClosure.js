import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {usePerson, useSignOut} from '../session/index.js';
import {organisationApi} from './organisationApi.js';

/** Only the last active member can close an organisation. Closing it signs them out. */
export function useOrganisationClosure() {
  const {t} = useTranslation();
  const name = usePerson()?.organisation?.name;
  const signOut = useSignOut();
  const {data: status} = organisationApi.useGetSetupStatusQuery();
  const [closeOrganisation] = organisationApi.useCloseOrganisationMutation();
  const otherMemberCount = status ? status.activeEmployeeCount - 1 : null;

  const confirmation = useConfirmation({
    describe: () => ({
      title: t('organisation.close.confirmTitle', {name}),
      message: t('organisation.close.confirmMessage'),
      confirmLabel: t('organisation.close.action'),
    }),
    async onConfirm() {
      await closeOrganisation().unwrap();
      signOut();
    },
    successMessage: t('organisation.close.done', {name}),
  });

  return {
    canClose: otherMemberCount === 0,
    message:
      otherMemberCount > 0
        ? t('organisation.close.hasMembers', {count: otherMemberCount})
        : t('organisation.close.message'),
    confirmation,
  };
}
