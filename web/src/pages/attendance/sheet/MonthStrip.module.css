.strip {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}

.day {
  display: flex;
  flex-direction: column;
  align-items: center;
  width: 15px;
  height: 30px;
  border-radius: 4px;
  background: var(--tone-tint, var(--portico-hover));
  color: var(--tone, var(--portico-text-secondary));
  font-size: 10px;
  line-height: 16px;
}
