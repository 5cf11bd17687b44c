.field {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 0.5rem 0.625rem 1rem;
  border-radius: var(--portico-radius-control);
  background: var(--portico-background);
}

.texts {
  flex: 1;
  min-width: 0;
}

.value {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  user-select: all;
}

.value[data-large] {
  font: var(--portico-type-display);
  letter-spacing: 0.2em;
}
