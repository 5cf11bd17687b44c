import {getColor, getSchemeVariables} from '../../theme/cssVariables.js';

/** Forces the 'light' or 'dark' scheme on its children. */
export function ThemeOverride({scheme, children}) {
  const style = {...getSchemeVariables(scheme), display: 'contents', color: getColor('text')};
  return <div style={style}>{children}</div>;
}
