import {Stack} from '@mantine/core';
import {lazy, Suspense} from 'react';

// Lazy, so that the sign-in form does not load the dialog code.
const DiscardGuard = lazy(async () => ({
  default: (await import('./DiscardGuard.jsx')).DiscardGuard,
}));

function focusFirstInvalidField(formElement) {
  formElement
    .querySelector(':is(input, textarea)[aria-invalid="true"], [data-invalid] input')
    ?.focus();
}

// A blur can insert an error text, which would move the button away between press and release.
function keepFocusOnButtonPress(event) {
  if (event.target.closest('.mantine-Button-root')) event.preventDefault();
}

/** With `isGuarded`, asks before a link or the closing of the tab discards typed text. */
export function Form({form, onSuccess, isGuarded = false, children, ...stackProps}) {
  async function submitForm(event) {
    event.preventDefault();
    // React events bubble through portals, here from a dialog's form to the page's.
    event.stopPropagation();
    const formElement = event.currentTarget;
    if (await form.submit()) onSuccess?.();
    else requestAnimationFrame(() => focusFirstInvalidField(formElement));
  }

  return (
    <Stack
      component="form"
      noValidate
      onSubmit={submitForm}
      onMouseDown={keepFocusOnButtonPress}
      {...stackProps}
    >
      {children}
      {isGuarded && (
        <Suspense>
          <DiscardGuard isActive={form.isDirty && !form.isSubmitting} />
        </Suspense>
      )}
    </Stack>
  );
}
