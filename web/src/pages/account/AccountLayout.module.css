.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--portico-surface);
}

.column {
  display: flex;
  flex-direction: column;
  gap: 2rem;
  padding: 1rem 1.25rem 1.5rem;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.main {
  flex: 1;
  width: 100%;
  max-width: 25rem;
  margin-inline: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0.25rem 0.75rem;
  min-height: 2.75rem;
  text-align: center;
}

.panel {
  display: none;
  place-items: center;
  margin: 1rem;
  padding: 2.5rem 1rem 1rem;
  overflow: hidden;
  isolation: isolate;
  border-radius: 1.5rem;
  background: var(--portico-primary);
  color: white;
  text-align: center;
}

:global([data-mantine-color-scheme='dark']) .panel {
  background: var(--portico-primary-tint);
}

.layout[data-welcome] .panel {
  display: grid;
}

.panelContent {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 1.75rem;
  max-width: 26rem;
}

.arch {
  position: relative;
  display: flex;
  padding: 3rem 0.75rem 1rem;
  border-radius: 9rem 9rem 1rem 1rem;
  background: var(--portico-surface);
}

/* The arch of the mark, repeated outwards. */
.arch::before {
  content: '';
  position: absolute;
  inset: -2.5rem -6.5rem -100rem;
  z-index: -1;
  border-radius: 20rem;
  background: rgb(0 0 0 / 16%);
  box-shadow:
    0 0 0 3.5rem rgb(0 0 0 / 5.5%),
    0 0 0 7rem rgb(0 0 0 / 5.5%);
}

.tagline {
  margin: 0 0 0.5rem;
  font: 600 clamp(1.5rem, 2.5vw, 2.125rem) / 1.25 var(--portico-font-heading);
}

@media (width >= 62em) {
  .layout {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .column {
    padding: 1.5rem 2rem;
  }

  .main {
    justify-content: center;
  }

  .panel {
    display: grid;
    padding: 2rem;
  }
}
