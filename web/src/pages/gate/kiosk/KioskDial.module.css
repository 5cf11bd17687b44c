.dial {
  container-type: inline-size;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
}

.disc {
  display: grid;
  place-items: center;
  width: 70cqw;
  height: 70cqw;
  border-radius: 50%;
  background: var(--dial-color);
  box-shadow:
    0 0 0 7.5cqw color-mix(in srgb, var(--dial-color) 16%, transparent),
    0 0 0 15cqw color-mix(in srgb, var(--dial-color) 8%, transparent);
  color: var(--portico-on-primary);
  font: var(--portico-type-display);
  font-size: 14cqw;
}

@media (prefers-reduced-motion: no-preference) {
  .disc {
    animation: grow 320ms cubic-bezier(0.2, 1.4, 0.5, 1);
  }
}

@keyframes grow {
  from {
    transform: scale(0.7);
  }
}
