.row {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 1rem;
  margin: 0;
}

.label {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.625rem;
  max-width: 55%;
  color: var(--portico-text-secondary);
}

.value {
  min-width: 0;
  margin: 0;
  font: 500 0.875rem/1.375rem var(--portico-font-heading);
  text-align: end;
  white-space: pre-line;
}
