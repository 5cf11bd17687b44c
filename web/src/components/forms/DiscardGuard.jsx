import {useWindowEvent} from '@mantine/hooks';
import {useDiscardConfirmation} from '@portico/client/forms';
import {useNavigate} from 'react-router';
import {ConfirmDialog} from '../dialogs/ConfirmDialog.jsx';

const CAPTURE_PHASE = {capture: true};

export function DiscardGuard({isActive}) {
  const navigate = useNavigate();
  const discard = useDiscardConfirmation(path => navigate(path));

  function interceptLink(event) {
    const link = event.target.closest('a[href^="/"]');
    const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
    if (!isActive || !link || opensNewTab) return;
    // A router link does not navigate once the default is prevented.
    event.preventDefault();
    discard.open(link.getAttribute('href'));
  }

  useWindowEvent('click', interceptLink, CAPTURE_PHASE);
  useWindowEvent('beforeunload', event => {
    if (isActive) event.preventDefault();
  });

  return <ConfirmDialog confirmation={discard} />;
}
