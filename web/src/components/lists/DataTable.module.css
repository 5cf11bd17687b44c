.container {
  container-type: inline-size;
  margin-inline: -0.5rem;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th {
  padding: 0.25rem 0.5rem 0.625rem;
  color: var(--portico-text-secondary);
  font: var(--portico-type-small-label);
  text-align: start;
}

.table td {
  padding: 0.625rem 0.5rem;
}

.table tbody tr {
  position: relative;
  height: 3.25rem;
  border-top: 1px solid var(--portico-border);
}

.table tbody tr:has([data-row-target]):hover {
  background: var(--portico-hover);
}

/* Other controls lie above the title's click area. */
.table :is(a, button):not([data-row-target]) {
  position: relative;
}

.actionsCell {
  width: 1%;
  white-space: nowrap;
}

.actionsCell > div {
  display: flex;
  justify-content: end;
  gap: 0.5rem;
}

@container (width < 40rem) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead {
    position: absolute;
    display: block;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .table tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.375rem 0.5rem;
    height: auto;
    padding: 0.75rem 0.5rem;
  }

  .table tbody tr:first-child {
    border-top: 0;
  }

  .table td {
    padding: 0;
  }

  .titleCell {
    flex: 1 1 10rem;
    order: -2;
    min-width: 0;
    font: var(--portico-type-label);
  }

  .actionsCell {
    order: -1;
    width: auto;
    max-width: 100%;
  }

  /* A button with a label has no room beside the title. */
  .actionsCell:has(:global(.mantine-Button-root)) {
    order: 1;
    width: 100%;
    margin-top: 0.25rem;
  }

  .actionsCell :global(.mantine-Button-root) {
    flex-grow: 1;
  }

  .valueCell {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 1rem;
    width: 100%;
    font-size: 0.875rem;
  }

  .valueCell::before {
    content: attr(data-header) / '';
    flex: none;
    max-width: 50%;
    color: var(--portico-text-secondary);
    font: var(--portico-type-caption);
    text-align: start;
  }

  .valueCell > div {
    --chip-alignment: end;
    min-width: 0;
    text-align: end;
  }

  .valueCell[data-figure] {
    flex: 1 1 20%;
    flex-direction: column;
    align-items: center;
    gap: 0;
    padding-block: 0.375rem;
    border-radius: 0.5rem;
    background: var(--portico-background);
  }

  .valueCell[data-figure]::before {
    max-width: none;
  }

  .valueCell:has(> div:empty) {
    display: none;
  }
}
