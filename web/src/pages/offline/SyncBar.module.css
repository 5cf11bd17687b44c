.bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding-inline: 1rem;
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--portico-type-small-label);
  text-decoration: none;
}

.bar:hover {
  text-decoration: underline;
}
