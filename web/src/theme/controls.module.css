.text[data-variant='display'] {
  font: var(--portico-type-display);
}

.text[data-variant='title'] {
  font: var(--portico-type-title);
}

.text[data-variant='heading'] {
  font: var(--portico-type-heading);
}

.text[data-variant='label'] {
  font: var(--portico-type-label);
}

.text[data-variant='smallLabel'] {
  font: var(--portico-type-small-label);
}

.text[data-variant='caption'] {
  font: var(--portico-type-caption);
}

.button {
  --button-height-md: 2.75rem;
  --button-height-lg: 3.25rem;
  --button-padding-x-sm: 0.875rem;
  --button-padding-x-md: 1.25rem;
  max-width: 100%;
  font: 600 0.9375rem/1.25 var(--portico-font-heading);
}

.button[data-size='sm'] {
  font-size: 0.8125rem;
}

.buttonSection[data-position='left'] {
  margin-inline: 0.125rem 0.5rem;
}

.buttonLabel {
  overflow: visible;
}

.inputWrapper {
  --input-height-md: 2.75rem;
  --input-bg: var(--portico-surface);
}

.inputWrapper:not([data-error]) {
  --input-bd: var(--portico-control-border);
}

.input {
  color: var(--portico-text);
  text-overflow: ellipsis;
}

.input:focus,
.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* iOS Safari zooms into a field whose text is under 16px. */
@media (pointer: coarse) {
  .input {
    font-size: 1rem;
  }
}

.label {
  margin-bottom: 0.375rem;
  font: 500 0.8125rem/1.4 var(--portico-font-heading);
}

.note {
  margin-top: 0.375rem;
  font: var(--portico-type-caption);
}

.dropdown {
  border-color: var(--portico-border);
  background: var(--portico-surface);
  box-shadow: var(--mantine-shadow-md);
}

.options {
  max-height: 15rem;
  overflow-y: auto;
}

.option {
  min-height: 2.75rem;
  border-radius: 0.5rem;
  font-size: var(--mantine-font-size-md);
}

.option:is(:hover, :focus, [data-combobox-selected]) {
  background: var(--portico-primary-tint);
  color: var(--menu-item-color, var(--portico-text));
}

/* The scroll padding keeps a focused field clear of the sticky header and footer. */
.modal {
  border: 1px solid var(--portico-border);
  scroll-padding-block: 6.5rem 8rem;
}

/* At phone width a dialog is a bottom sheet. */
@media (width < 36em) {
  .modal {
    --mb-padding: 1rem;
    position: absolute;
    inset: auto 0 0;
    max-height: calc(100dvh - 1rem);
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
}

.modalHeader {
  padding-block: var(--mantine-spacing-lg) var(--mantine-spacing-sm);
  padding-inline-end: var(--mantine-spacing-md);
}

.modalTitle {
  min-width: 0;
  font: var(--portico-type-title);
}

input:not(:checked) + .switchTrack {
  background: var(--portico-control-border);
}
