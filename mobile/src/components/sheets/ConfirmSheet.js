import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button.js';
import {Text} from '../display/Text.js';
import {ErrorNotice} from '../feedback/ErrorNotice.js';
import {BottomSheet} from './BottomSheet.js';

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone = 'danger',
  isLoading,
  errorText,
  children,
}) {
  const {t} = useTranslation();
  const buttons = (
    <>
      <ErrorNotice message={errorText} />
      <Button label={confirmLabel} tone={tone} isLoading={isLoading} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('mobile.goBack')}
        variant="outlined"
        tone="neutral"
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} footer={buttons}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
