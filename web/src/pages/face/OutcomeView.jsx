import {EmptyState, ResultView} from '../../components/index.js';

/** Draws an outcome with its illustration if it has one, and as an animated result otherwise. */
export function OutcomeView({outcome: {illustration, status, title, message}, children}) {
  if (illustration) {
    return (
      <div role="alert">
        <EmptyState illustration={illustration} title={title} message={message} />
      </div>
    );
  }
  return (
    <ResultView status={status} title={title} message={message}>
      {children}
    </ResultView>
  );
}
