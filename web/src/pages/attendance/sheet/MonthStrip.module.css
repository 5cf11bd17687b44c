.strip {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}

.day {
  display: grid;
  place-items: center;
  width: 12px;
  height: 22px;
  border-radius: 4px;
  background: var(--tone-tint, var(--portico-hover));
  color: var(--tone);
}
