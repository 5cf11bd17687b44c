import {useBookingLink} from '@portico/client/visits';
import {useNavigate, useParams} from 'react-router';
import {getPath} from '../../routing/getPath.js';
import {Splash} from '../../shell/Splash.jsx';

export function BookingLinkPage() {
  const navigate = useNavigate();
  useBookingLink(useParams().code, (name, params) =>
    navigate(getPath(name, params), {replace: true}),
  );
  return <Splash />;
}
