.grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 0.25rem;
}

.weekday {
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
  text-align: center;
}

.day {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 2.875rem;
  padding-top: 0.3125rem;
  border-radius: var(--portico-radius-control);
  background: var(--tone-tint, transparent);
  color: var(--tone, var(--portico-text-secondary));
  font: var(--portico-type-label);
  text-decoration: none;
}

a.day:hover {
  box-shadow: inset 0 0 0 1.5px currentColor;
}

.day[aria-current] {
  box-shadow: inset 0 0 0 1.5px var(--portico-primary);
}
