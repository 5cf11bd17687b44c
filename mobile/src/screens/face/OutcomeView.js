import {EmptyState, ResultView} from '../../components/index.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';

/** Draws an outcome with its illustration if it has one, and as an animated result otherwise. */
export function OutcomeView({outcome: {illustration, status, title, message}, children}) {
  // ResultView announces itself.
  useAnnouncement(illustration && title);

  if (illustration) {
    return <EmptyState illustration={illustration} title={title} message={message} />;
  }
  return (
    <ResultView status={status} title={title} message={message}>
      {children}
    </ResultView>
  );
}
