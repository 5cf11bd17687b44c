import {useTranslation} from 'react-i18next';
import {Column} from '../layout/Column.js';

/** Makes its skeletons one busy element for a screen reader. */
export function SkeletonGroup({gap, children}) {
  const {t} = useTranslation();
  return (
    <Column accessible aria-busy accessibilityLabel={t('common.loading')} gap={gap}>
      {children}
    </Column>
  );
}
