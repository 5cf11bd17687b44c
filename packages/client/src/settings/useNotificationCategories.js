import {NOTIFICATION_CATEGORIES} from '@portico/domain/notifications';
import {useTranslation} from 'react-i18next';
import {CATEGORY_APPEARANCES} from '../notifications/describeNotification.js';
import {useToast} from '../services/index.js';
import {sessionApi, useIsAdmin, usePerson} from '../session/index.js';

/** One `{key, icon, tone, label, hint, value, onChange}` switch per category that the person gets. */
export function useNotificationCategories() {
  const {t} = useTranslation();
  const {showError} = useToast();
  const person = usePerson();
  const isAdmin = useIsAdmin();
  const [updatePreferences, update] = sessionApi.useUpdatePreferencesMutation();
  // A switch moves at once, and moves back if the server refuses.
  const {mutedCategories = []} = (update.isLoading ? update.originalArgs : person) ?? {};
  const isRelevant = {approvals: person?.kind === 'employee', security: isAdmin};

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    updatePreferences({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    })
      .unwrap()
      .catch(showError);
  }

  return NOTIFICATION_CATEGORIES.filter(category => isRelevant[category] ?? true).map(category => ({
    key: category,
    ...CATEGORY_APPEARANCES[category],
    label: t(`settings.categories.${category}.label`),
    hint: t(`settings.categories.${category}.hint`),
    value: !mutedCategories.includes(category),
    onChange: isEnabled => setCategoryEnabled(category, isEnabled),
  }));
}
