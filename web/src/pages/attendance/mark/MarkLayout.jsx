import {useTranslation} from 'react-i18next';
import {FullScreenPage} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

export function MarkLayout({footer, children}) {
  const {t} = useTranslation();
  return (
    <FullScreenPage
      title={t('attendance.mark.title')}
      closeTo={getPath('Home')}
      footer={footer}
      isCentred
    >
      {children}
    </FullScreenPage>
  );
}
