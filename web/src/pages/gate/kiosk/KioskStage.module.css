.stage {
  --message-color: var(--portico-text-secondary);
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: clamp(1.5rem, 7vmin, 4.5rem);
  text-align: center;
}

.visual {
  flex: none;
  width: var(--visual-size);
}

.visual > img {
  width: 100%;
  height: auto;
}

.texts {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: clamp(1rem, 3vmin, 1.75rem);
  width: min(100%, 40rem);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.5rem;
}

@media (orientation: landscape) {
  .stage {
    flex-direction: row;
    text-align: start;
  }

  .texts {
    align-items: start;
  }

  .actions {
    justify-content: start;
  }
}
