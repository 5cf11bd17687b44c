.sidebar {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.scroller {
  flex: 1;
  padding: 0.25rem 0.875rem;
  overflow-y: auto;
  scrollbar-width: thin;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.sectionTitle {
  margin: 0.5rem 0.75rem 0.125rem;
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
}

.item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.25rem 0.75rem;
  border: 0;
  border-radius: 0.625rem;
  background: none;
  color: var(--portico-text-secondary);
  font: 500 0.875rem/1.3 var(--portico-font-heading);
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

@media (pointer: fine) {
  .item {
    min-height: var(--item-height, 2.5rem);
  }

  /* An admin's menu, with its longest group open, fits a window 900 px high. */
  .scroller:has(.group) {
    --item-height: clamp(2rem, 4dvh, 2.5rem);
  }

  .group {
    --item-height: clamp(1.75rem, 3.3dvh, 2.25rem);
  }
}

.item:hover {
  background: var(--portico-hover);
  color: var(--portico-text);
}

.item:focus-visible {
  outline-offset: -2px;
}

.item[aria-current] {
  background: var(--portico-primary-tint);
  color: var(--portico-primary);
}

.itemLabel {
  flex: 1;
}

.count {
  padding: 0.25rem 0.625rem;
  border-radius: var(--portico-radius-pill);
  background: var(--portico-danger-tint);
  color: var(--portico-danger);
  font: var(--portico-type-small-label);
}

.group {
  margin-left: 1.375rem;
  padding-left: 0.6875rem;
  border-left: 1px solid var(--portico-border);
  scroll-margin-block: 0.5rem;
}

.group .item {
  font-size: 0.8125rem;
}

.group svg {
  display: none;
}

.account {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.75rem 0.5rem 0.75rem 1rem;
  border-top: 1px solid var(--portico-border);
}

.accountText {
  flex: 1;
  min-width: 0;
  margin-right: -0.625rem;
}

.accountName,
.accountDetail {
  margin: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.accountName {
  font: var(--portico-type-label);
}

.accountDetail {
  color: var(--portico-text-secondary);
  font: var(--portico-type-caption);
}
