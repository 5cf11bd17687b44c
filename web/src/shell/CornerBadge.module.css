.anchor {
  position: relative;
  display: inline-flex;
}

.badge {
  position: absolute;
  bottom: 50%;
  left: calc(50% + 0.125rem);
  min-width: 1.125rem;
  padding-inline: 0.25rem;
  border-radius: var(--portico-radius-pill);
  background: var(--portico-danger);
  box-shadow: 0 0 0 2px var(--portico-surface);
  color: var(--portico-on-primary);
  font: 600 0.6875rem/1.125rem var(--portico-font-heading);
  text-align: center;
  white-space: nowrap;
  pointer-events: none;
}
