/* :where() lets a className from the caller override any of these. */
:where(.card) {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
  padding: clamp(1rem, 3vw, 1.25rem);
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-card);
  background: var(--portico-surface);
  color: var(--portico-text);
  text-decoration: none;
}

.card[data-gap='lg'] {
  gap: 1rem;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}

.titles {
  flex: 1 1 11rem;
  min-width: 0;
}

/* A short title without a description leaves room for the action beside it. */
.titles:has(> :only-child) {
  flex-basis: auto;
}
