.steps {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  margin: 0;
  padding: 0;
  list-style: none;
}

.step {
  position: relative;
  display: flex;
  gap: 0.75rem;
}

/* The line that joins a step's disc to the next one. */
.step:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 2.75rem auto -1rem calc(1.25rem - 1px);
  border-left: 2px solid var(--portico-border);
}

.texts {
  flex: 1;
  min-width: 0;
}

.comment {
  margin: 0.5rem 0 0;
  padding: 0.5rem 0.75rem;
  border-radius: var(--portico-radius-control);
  background: var(--portico-neutral-tint);
  white-space: pre-line;
}
