.row {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  width: 100%;
  margin: 0;
  container-type: inline-size;
}

.label {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  color: var(--portico-text-secondary);
}

/* The padding aligns a value that wraps to its own line with the label's text. */
.value {
  min-width: 0;
  margin: 0;
  padding-left: 1.875rem;
  font: 500 0.875rem/1.375rem var(--portico-font-heading);
  white-space: pre-line;
}

@container (width >= 34rem) {
  .label {
    width: 12.5rem;
  }

  .value {
    flex: 1;
  }
}
