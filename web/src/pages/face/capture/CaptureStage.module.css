.stage {
  position: relative;
  isolation: isolate;
  display: grid;
  flex: 1;
  grid-template-rows: 1fr auto 1fr;
  justify-items: center;
  gap: 1rem;
  padding: 1rem;
  overflow: hidden;
  border-radius: 1.5rem;
  background: var(--portico-surface);
  text-align: center;
}

.video {
  position: absolute;
  z-index: -2;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  /* People position themselves as in a mirror. The uploaded frames are not mirrored. */
  transform: scaleX(-1);
}

.hint {
  align-self: end;
}

.oval {
  position: relative;
  z-index: -1;
  height: clamp(12rem, min(100dvh - 22rem, 92vw), 30rem);
  aspect-ratio: 76 / 100;
}

/* The shadow dims the preview round the oval, enough for text to keep a contrast of 4.5. */
.oval::before {
  content: '';
  position: absolute;
  inset: 0.7rem;
  border-radius: 50%;
  box-shadow: 0 0 0 100vmax color-mix(in srgb, var(--portico-background) 82%, transparent);
}

.ring {
  position: relative;
  display: block;
  height: 100%;
  fill: none;
  stroke-width: 1.4;
}

.track {
  stroke: var(--portico-text);
  stroke-opacity: 0.3;
}

.progress {
  stroke: var(--portico-success);
  stroke-dasharray: 1 2;
  stroke-linecap: round;
}

@media (prefers-reduced-motion: no-preference) {
  .progress {
    transition:
      stroke-dashoffset 350ms ease-out,
      opacity 150ms;
  }
}

@media (width < 48em) {
  .stage {
    margin-inline: -1rem;
    border-radius: 0;
  }
}
