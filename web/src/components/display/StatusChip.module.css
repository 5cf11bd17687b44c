.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.25rem;
  width: max-content;
  max-width: 100%;
  padding: 0.25rem 0.625rem;
  border-radius: 0.75rem;
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--portico-type-small-label);
  text-align: start;
  vertical-align: middle;
}
