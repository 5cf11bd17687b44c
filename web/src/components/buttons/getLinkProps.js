import {Link} from 'react-router';

/** The props that turn a Mantine button into a router link when `to` is given. */
export function getLinkProps(to) {
  return to ? {component: Link, to} : {};
}
