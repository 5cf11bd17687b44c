.result {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: clamp(0.5rem, 3dvh, 2rem);
  text-align: center;
}

.dial {
  width: min(48vw, 26dvh);
}

.checks {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.6em;
  margin: 0;
  padding: 0;
  font: var(--portico-type-label);
  font-size: clamp(0.9375rem, 2.4vmin, 1.5rem);
}

.checks > li {
  display: flex;
  align-items: center;
  gap: 0.4em;
  padding: 0.5em 1em 0.5em 0.85em;
  border-radius: var(--portico-radius-pill);
  background: rgb(0 0 0 / 20%);
}

.checks > [data-passed='false'] {
  background: var(--portico-surface);
  color: var(--portico-danger);
}
