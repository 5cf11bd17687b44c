.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  padding: 0.25rem 0.75rem;
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-control);
  background: var(--portico-surface);
  color: var(--portico-text-secondary);
  font: 500 0.8125rem/1.25rem var(--portico-font-heading);
  overflow-wrap: anywhere;
}

.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.chip:hover {
  border-color: var(--portico-control-border);
}

.chip:has(:checked) {
  border-color: var(--portico-primary);
  background: var(--portico-primary-tint);
  box-shadow: inset 0 0 0 0.5px var(--portico-primary);
  color: var(--portico-primary);
}

.chip:has(:focus-visible) {
  outline: 2px solid var(--portico-primary);
  outline-offset: 2px;
}

.chip:has(:disabled) {
  opacity: 0.5;
}

.chip input:disabled {
  cursor: not-allowed;
}

.count {
  font-weight: 600;
}

@media (width < 26em) {
  .chip {
    flex-grow: 1;
    justify-content: center;
    padding-inline: 0.375rem;
  }
}
