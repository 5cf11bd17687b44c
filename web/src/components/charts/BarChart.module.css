.chart {
  display: flex;
  flex-grow: 1;
  container-type: inline-size;
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
  white-space: nowrap;
}

.bar {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  align-items: center;
  gap: 0.25rem;
  min-width: 0;
}

.stack {
  display: flex;
  flex-direction: column-reverse;
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  width: 100%;
  min-height: calc(var(--min-height) + 1.75rem);
  border-bottom: 1px solid var(--portico-border);
}

/* Flex-grow values that sum to less than 1 take only that fraction of the free height. */
.segment {
  width: min(64%, 2.75rem);
  min-height: 3px;
  background: var(--tone);
}

.segment:last-of-type {
  border-radius: 0.375rem 0.375rem 0 0;
}

.chart[data-dense] .bar:not(:hover) .value {
  visibility: hidden;
}

@container (width < 36rem) {
  .value,
  .label {
    font-size: 0.6875rem;
  }

  /* Two lines high, so that a label that wraps does not raise its bar's baseline. */
  .chart:not([data-dense]) .label {
    height: 2.4em;
    line-height: 1.2;
    text-align: center;
    white-space: normal;
    overflow-wrap: normal;
  }

  .chart[data-dense] .bar:not(:nth-child(5n + 1)) .label {
    visibility: hidden;
  }
}
