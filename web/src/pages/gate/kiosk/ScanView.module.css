.viewfinder {
  position: relative;
  overflow: hidden;
  aspect-ratio: 1;
  border-radius: 1.75rem;
  background: black;
}

.viewfinder > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Mirrored, so that the card moves as the visitor's hand does. */
.viewfinder video {
  object-fit: cover;
  transform: scaleX(-1);
}

.viewfinder svg {
  fill: none;
  stroke: white;
  stroke-width: 1.4;
  stroke-linecap: round;
  filter: drop-shadow(0 0 3px rgb(0 0 0 / 55%));
}
