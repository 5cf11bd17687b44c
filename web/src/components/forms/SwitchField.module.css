.body {
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-height: 2.75rem;
}

.label {
  font: var(--portico-type-label);
}

.description {
  margin-top: 0;
  font: var(--portico-type-caption);
}
