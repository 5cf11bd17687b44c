import {useDiscardConfirmation} from '@portico/client/forms';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {ConfirmationSheet} from '../sheets/ConfirmationSheet.js';

/** Asks for confirmation before any kind of back navigation discards a form's changes. */
export function DiscardGuard({form}) {
  const navigation = useNavigation();
  const confirmation = useDiscardConfirmation(blockedAction => navigation.dispatch(blockedAction));

  usePreventRemove(form.isDirty && !form.isSubmitting, ({data}) => confirmation.open(data.action));

  return <ConfirmationSheet confirmation={confirmation} />;
}
