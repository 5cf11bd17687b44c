import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {DiscardGuard} from '../forms/DiscardGuard.js';
import {FormErrorSummary} from '../forms/FormErrorSummary.js';
import {SubmitButton} from '../forms/SubmitButton.js';
import {StackHeader} from '../headers/StackHeader.js';
import {Screen} from './Screen.js';

/**
 * A screen that holds one form. It closes once the form is saved or `shouldClose` is true, by going
 * back unless `onClose` is given.
 */
export function FormScreen({
  title,
  form,
  submitLabel,
  headerAction,
  errorAction,
  shouldClose = false,
  onClose,
  children,
}) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const isClosing = isSaved || shouldClose;
  const closeScreen = useEffectEvent(onClose ?? navigation.goBack);

  // An effect, so that DiscardGuard is unmounted before the screen is removed.
  useEffect(() => {
    if (isClosing) closeScreen();
  }, [isClosing]);

  const footer = (
    <>
      <FormErrorSummary form={form} action={errorAction} />
      <SubmitButton form={form} label={submitLabel} onSubmitted={() => setIsSaved(true)} />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} trailing={headerAction} />} footer={footer}>
      {children}
      {!isClosing && <DiscardGuard form={form} />}
    </Screen>
  );
}
