.strip {
  display: grid;
  grid-template-columns: repeat(16, minmax(13px, 1fr));
  gap: 2px 1px;
}

/* The container is the DataTable. */
@container (width >= 60rem) {
  .strip {
    grid-template-columns: repeat(31, minmax(13px, 1fr));
  }
}

.day {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 30px;
  border-radius: 4px;
  background: var(--tone-tint, var(--portico-hover));
  color: var(--tone, var(--portico-text-secondary));
  font-size: 10px;
  line-height: 16px;
}
