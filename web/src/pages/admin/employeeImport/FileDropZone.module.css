.emptyZone {
  align-items: center;
  padding-block: 3rem;
  border: 2px dashed var(--portico-control-border);
  text-align: center;
}

.filledZone {
  flex-flow: row wrap;
  align-items: center;
}

.filledZone .title {
  flex: 100 1 12rem;
  min-width: 0;
}

.filledZone .buttons,
.filledZone .buttons > * {
  flex-grow: 1;
}

:is(.emptyZone, .filledZone)[data-dragged-over] {
  border-color: var(--portico-primary);
  background: var(--portico-primary-tint);
}
