.root {
  min-width: 0;
}

.list {
  position: relative;
  flex-wrap: nowrap;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--portico-border);
  scrollbar-width: none;
}

.list::before {
  content: none;
}

.tab {
  min-height: 2.75rem;
  padding-inline: 0.875rem;
  border-radius: 0.5rem 0.5rem 0 0;
  background: none;
  color: var(--portico-text-secondary);
  font: 500 0.875rem/1.25rem var(--portico-font-heading);
}

.tab:focus-visible {
  outline-offset: -2px;
}

.tab[data-active] {
  color: var(--portico-primary);
}

.count {
  min-width: 1.25rem;
  padding: 0.125rem 0.375rem;
  border-radius: var(--portico-radius-pill);
  background: var(--portico-primary);
  color: var(--portico-on-primary);
  font: var(--portico-type-small-label);
  text-align: center;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.panel:not(:empty) {
  padding-top: 1rem;
}

@media (width < 36em) {
  .tab {
    flex-grow: 1;
    padding-inline: 0.5rem;
    font-size: 0.8125rem;
  }
}

/* A mouse cannot scroll a row that has no scrollbar. */
@media (pointer: fine) and (width >= 36em) {
  .list {
    flex-wrap: wrap;
  }
}
