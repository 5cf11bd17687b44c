.frame {
  --visual-size: min(80vw, 36dvh);
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 100dvh;
  padding: clamp(0.5rem, 2.5vmin, 1.5rem) clamp(1rem, 4vmin, 2.25rem);
  background: var(--portico-background);
  user-select: none;
}

@media (orientation: landscape) {
  .frame {
    --visual-size: min(36vw, 56dvh);
  }
}

.frame[data-filled] {
  background: var(--tone);
  color: var(--portico-on-primary);
}

.header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  font: var(--portico-type-heading);
  font-size: clamp(0.875rem, 2.2vmin, 1.25rem);
}

.title {
  flex: 1;
  min-width: 0;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 2rem;
  font-size: clamp(0.9375rem, 2vmin, 1.125rem);
  text-align: center;
}
