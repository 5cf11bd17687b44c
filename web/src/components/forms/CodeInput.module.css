.boxes {
  position: relative;
  display: flex;
  gap: 0.5rem;
}

.input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  font-size: 1rem;
  /* With the text out of the way, a click always puts the caret at its end. */
  text-indent: -20rem;
}

.box {
  display: grid;
  flex: 1 1 0;
  place-items: center;
  height: 3.75rem;
  border: 1px solid var(--portico-control-border);
  border-radius: var(--portico-radius-control);
  background: var(--portico-surface);
  font: var(--portico-type-display);
}

.input[aria-invalid='true'] ~ .box {
  border-color: var(--portico-danger);
}

.input:focus ~ .box[data-active] {
  border-color: var(--portico-primary);
  outline: 1px solid var(--portico-primary);
}
