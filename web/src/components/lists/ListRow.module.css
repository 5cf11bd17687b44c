.list > * {
  position: relative;
}

.list > * + *::before {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  border-top: 1px solid var(--portico-border);
}

.list > .row::before {
  inset-inline: 0.5rem;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-inline: -0.5rem;
  padding: 0.75rem 0.5rem;
  border-radius: var(--portico-radius-control);
}

.row:has([data-row-target]):hover {
  background: var(--portico-hover);
}

.row.row[data-selected] {
  background: var(--portico-primary-tint);
}

/* Other controls lie above the title's click area. */
.row :is(a, button):not([data-row-target]) {
  position: relative;
}

.body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
  min-width: 0;
}

.texts {
  flex: 1 1 9rem;
  min-width: 0;
}

.detail {
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
}

.extra {
  margin-top: 0.375rem;
}

.extra:empty {
  display: none;
}

.trailing {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.5rem;
}
