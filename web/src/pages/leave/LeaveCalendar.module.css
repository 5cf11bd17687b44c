.container {
  container-type: inline-size;
}

.grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 0.25rem;
}

.weekday {
  padding: 0.25rem 0.5rem;
  color: var(--portico-text-secondary);
  font: var(--portico-type-small-label);
}

.day {
  display: flex;
  flex-direction: column;
  gap: 0.125rem;
  min-height: 5.25rem;
  padding: 0.25rem;
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-control);
  background: none;
  color: inherit;
  cursor: pointer;
  text-align: start;
}

.day[data-day-off] {
  border-color: transparent;
  background: var(--portico-hover);
  color: var(--portico-text-secondary);
}

.day:hover {
  border-color: var(--portico-primary);
}

.day[aria-current] {
  border-color: var(--portico-primary);
  box-shadow: inset 0 0 0 1px var(--portico-primary);
  color: var(--portico-primary);
}

.number {
  padding-inline: 0.25rem;
  font: 500 0.875rem/1.5rem var(--portico-font-heading);
}

.entries {
  display: flex;
  flex-direction: column;
  gap: 0.125rem;
  width: 100%;
}

.entry,
.more {
  overflow: hidden;
  padding: 0.125rem 0.375rem;
  font: var(--portico-type-small-label);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.entry {
  border-radius: 0.375rem;
  background: var(--tone-tint);
  color: var(--tone);
}

/* A holiday is the only entry of its day, so its name has room to wrap. */
.entry[data-holiday] {
  white-space: normal;
}

.entry[data-status='approved'] {
  background: var(--tone);
  color: var(--portico-on-primary);
}

.entry[data-status='pending'] {
  outline: 1px dashed var(--tone);
  outline-offset: -1px;
}

.more {
  color: var(--portico-text-secondary);
}

/* Too narrow for text: each entry becomes a dot. */
@container (width < 32rem) {
  .grid {
    gap: 0;
  }

  .weekday {
    padding-inline: 0;
    text-align: center;
  }

  .day {
    align-items: center;
    min-height: 2.75rem;
    padding-inline: 0;
    border-color: transparent;
  }

  .day[data-day-off] {
    background: none;
  }

  .entries {
    flex-direction: row;
    justify-content: center;
  }

  .entry {
    width: 0.375rem;
    height: 0.375rem;
    padding: 0;
    background: var(--tone);
    font-size: 0;
  }

  .entry[data-status] {
    width: 1rem;
  }

  .entry[data-status='pending'] {
    background: var(--tone-tint);
  }

  .more {
    display: none;
  }
}
