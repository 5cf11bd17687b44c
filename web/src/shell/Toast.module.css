.region {
  position: fixed;
  inset: auto 1rem 1.5rem;
  z-index: var(--mantine-z-index-overlay);
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  max-width: 26rem;
  margin-inline: auto;
}

@media (width < 62em) {
  .region {
    bottom: calc(4.75rem + env(safe-area-inset-bottom));
  }
}

.toast {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.375rem 0.375rem 0.375rem 0.75rem;
  border: 1px solid var(--portico-control-border);
  border-radius: var(--portico-radius-card);
  background: var(--portico-surface);
  box-shadow: var(--mantine-shadow-lg);
}

.texts {
  flex: 1;
  min-width: 0;
  padding-block: 0.25rem;
}

@media (prefers-reduced-motion: no-preference) {
  .toast {
    animation: slide-in 200ms ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(1rem);
  }
}
