.target {
  display: block;
  max-width: 100%;
  font: inherit;
}

.target::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: var(--portico-radius-control);
}

.target:focus-visible {
  outline: none;
}

.target:focus-visible::after {
  outline: 2px solid var(--portico-primary);
  outline-offset: -2px;
}
