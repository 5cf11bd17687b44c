/* Visitors read a large screen from a step away. */
.title {
  margin: 0;
  font: var(--portico-type-display);
  font-size: clamp(1.625rem, 6.6vmin, 4.5rem);
  line-height: 1.2;
}

.message {
  margin: 0.5em 0 0;
  color: var(--message-color, inherit);
  font-size: clamp(1.0625rem, 2.9vmin, 1.875rem);
  line-height: 1.4;
  text-wrap: pretty;
}
