.figures {
  display: flex;
  margin: 0;
  padding: 0.75rem 0 0;
  border-top: 1px solid var(--portico-border);
  list-style: none;
}

.figure {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.75rem;
}

.icon {
  display: none;
}

.texts {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  align-items: center;
}

.label {
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
}

.value {
  font: var(--portico-type-heading);
}

@media (width >= 40em) {
  .figures {
    padding-top: 1rem;
  }

  .icon {
    display: flex;
  }

  .texts {
    align-items: start;
  }

  .value {
    font: var(--portico-type-title);
  }

  .figures[data-stacked] {
    flex-direction: column;
    padding: 0;
    border: 0;
  }

  [data-stacked] .figure {
    padding-block: 0.875rem;
  }

  [data-stacked] .figure + .figure {
    border-top: 1px solid var(--portico-border);
  }

  [data-stacked] .texts {
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
  }

  [data-stacked] .label {
    font: var(--portico-type-body);
  }
}
