.rings {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 13.5rem;
  height: 13.5rem;
  margin-inline: auto;
}

.rings::before,
.rings::after {
  content: '';
  position: absolute;
  border-radius: 50%;
  background: var(--tone);
}

.rings::before {
  inset: 0;
  opacity: 0.09;
}

.rings::after {
  inset: 0.875rem;
  opacity: 0.14;
}

.disc {
  z-index: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  width: 10rem;
  height: 10rem;
  padding: 1.5rem;
  border-radius: 50%;
  background: var(--tone);
  color: var(--portico-on-primary);
  font: var(--portico-type-heading);
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}

a.disc:hover {
  background: color-mix(in srgb, var(--tone), var(--portico-text) 14%);
}

a.disc:active {
  scale: 0.97;
}

@media (prefers-reduced-motion: no-preference) {
  .rings::before,
  .rings::after {
    animation: pulse 1.4s ease-in-out infinite alternate;
  }

  .rings::before {
    animation-delay: 0.2s;
  }
}

@keyframes pulse {
  to {
    scale: 0.93;
  }
}
