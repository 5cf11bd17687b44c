.shell {
  min-height: 100dvh;
}

.header {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  border-bottom: 1px solid var(--portico-border);
  background: var(--portico-surface);
}

.skipLink {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
  z-index: 1;
  padding: 0.75rem 1rem;
  border-radius: var(--portico-radius-control);
  background: var(--portico-primary);
  color: var(--portico-on-primary);
  font: var(--portico-type-label);
  text-decoration: none;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

.main {
  min-width: 0;
}

.content {
  max-width: 84rem;
  margin-inline: auto;
  padding: 1.25rem 1rem calc(6rem + env(safe-area-inset-bottom));
}

@media (width < 62em) {
  .header .sidebar {
    display: none;
  }
}

@media (width >= 62em) {
  .shell {
    display: grid;
    grid-template-columns: 16.5rem minmax(0, 1fr);
  }

  .header {
    display: flex;
    flex-direction: column;
    height: 100dvh;
    border-right: 1px solid var(--portico-border);
    border-bottom: 0;
  }

  .content {
    padding: 1.75rem 2rem 3rem;
  }
}

@media print {
  .shell {
    display: block;
  }

  .header {
    display: none;
  }
}
