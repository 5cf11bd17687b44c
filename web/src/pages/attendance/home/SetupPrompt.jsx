import {useSetupPrompt} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

export function SetupPrompt() {
  const {t} = useTranslation();
  const prompt = useSetupPrompt();
  if (!prompt) return null;
  return (
    <Notice
      icon="format-list-checks"
      title={prompt.title}
      message={prompt.progressText}
      action={{label: t('attendance.home.setup.action'), to: getPath('Setup')}}
    />
  );
}
