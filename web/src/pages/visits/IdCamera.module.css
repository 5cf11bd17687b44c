.stage {
  position: relative;
  overflow: hidden;
  /* Between a card (1.59) and a passport page (1.42). */
  aspect-ratio: 1.5;
  border-radius: var(--portico-radius-card);
  background: black;
}

.stage video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.guide {
  position: absolute;
  inset: 7%;
  border: 2px solid white;
  border-radius: var(--portico-radius-control);
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 50%);
}
