.disc {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  font: 600 calc(var(--size) * 0.36) / 1 var(--portico-font-heading);
  object-fit: cover;
}
