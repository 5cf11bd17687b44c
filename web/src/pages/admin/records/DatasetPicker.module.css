.options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 0.75rem;
}

.option {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.75rem;
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-control);
}

.option input {
  position: absolute;
  inset: -1px;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.option:hover {
  background: var(--portico-hover);
}

.option input:checked {
  border: 2px solid var(--portico-primary);
}

.option input:focus-visible {
  outline: 2px solid var(--portico-primary);
  outline-offset: 2px;
}

.check {
  display: flex;
}

.option input:not(:checked) ~ .check {
  visibility: hidden;
}
