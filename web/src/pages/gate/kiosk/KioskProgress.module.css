.steps {
  display: flex;
  width: min(100%, 28em);
  margin: 0;
  padding: 1em 0.5em;
  border: 1px solid var(--portico-border);
  border-radius: var(--portico-radius-card);
  background: var(--portico-surface);
  font: var(--portico-type-label);
  font-size: clamp(0.75rem, 2vmin, 1.25rem);
}

.steps > li {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 0.3em;
  color: var(--tone);
}

.disc {
  display: grid;
  place-items: center;
  width: 2.8em;
  height: 2.8em;
  border-radius: 50%;
  background: var(--tone-tint);
}

[aria-current='step'] > .disc {
  background: var(--tone);
  color: var(--portico-on-primary);
}
