.tabs {
  position: fixed;
  inset: auto 0 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  padding: 0 0.25rem env(safe-area-inset-bottom);
  border-top: 1px solid var(--portico-border);
  background: var(--portico-surface);
}

.tab {
  display: flex;
  flex: 1 1 auto;
  min-width: 3rem;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.125rem;
  height: 3.875rem;
  padding: 0;
  border: 0;
  background: none;
  color: var(--portico-text-secondary);
  font: 500 0.6875rem/1rem var(--portico-font-heading);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.tab:focus-visible {
  outline-offset: -2px;
}

.tab:active {
  background: var(--portico-hover);
}

.tab[aria-current] {
  color: var(--portico-primary);
}

.drawer {
  display: flex;
  flex-direction: column;
}

.drawerTitle {
  font: var(--portico-type-title);
}

@media (width >= 62em), print {
  .tabs {
    display: none;
  }
}
