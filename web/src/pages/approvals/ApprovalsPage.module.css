.split {
  display: grid;
  grid-template-columns: 22rem minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
}

.split .list {
  position: sticky;
  top: 1rem;
  max-height: calc(100dvh - 2rem);
  overflow-y: auto;
}

.detailOnly [role='tablist'] {
  display: none;
}

.detailOnly [role='tabpanel']:not(:empty) {
  padding-top: 0;
}

.decisionBar {
  display: flex;
  justify-content: end;
  gap: 0.75rem;
}

.decisionBar > :is(button, a) {
  flex: 1;
}

/* Below this width the bottom of the window belongs to the tab bar. */
@media (width >= 62em) {
  .decisionBar {
    position: sticky;
    bottom: 0;
    margin-block: -0.75rem;
    padding-block: 0.75rem;
    background: var(--portico-background);
  }

  .decisionBar > :is(button, a) {
    flex: none;
    min-width: 10rem;
  }
}
