.page {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.page[data-narrow] {
  max-width: 47.5rem;
  margin-inline: auto;
}

.header,
.heading,
.actions {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}

.header {
  flex-wrap: wrap;
  justify-content: space-between;
  margin-bottom: 0.25rem;
}

.heading {
  flex: 1 1 16rem;
  min-width: 0;
}

.titles {
  min-width: 0;
}

.title {
  margin: 0;
  font: var(--portico-type-display);
}

.actions {
  flex-wrap: wrap;
  max-width: 100%;
}

@media (width < 36em) {
  .title {
    font-size: 1.375rem;
  }

  .actions,
  .actions > * {
    flex-grow: 1;
  }
}
