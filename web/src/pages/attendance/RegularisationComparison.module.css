.table {
  width: 100%;
  margin-bottom: 0.25rem;
  border-collapse: collapse;
  table-layout: fixed;
  color: var(--portico-text-secondary);
}

.table :is(th, td) {
  padding: 0.625rem 0;
  border-bottom: 1px solid var(--portico-border);
  font: var(--portico-type-label);
  text-align: end;
}

.table th[scope='col'] {
  font: var(--portico-type-small-label);
}

.table th[scope='row'] {
  font: var(--portico-type-body);
  text-align: start;
}

.table td[data-changed] {
  color: var(--portico-primary);
  font-weight: 600;
}
