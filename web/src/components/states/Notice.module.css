.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0.5rem 1rem;
  padding: 0.75rem 1rem;
  border: 1px solid color-mix(in srgb, var(--tone) 18%, transparent);
  border-radius: var(--portico-radius-control);
  background: var(--tone-tint);
  color: var(--portico-text);
  text-align: start;
}

.body {
  display: flex;
  flex: 1 1 15rem;
  gap: 0.625rem;
  min-width: 0;
}

.texts {
  min-width: 0;
}
