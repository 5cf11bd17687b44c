import {useEmployeeImport} from '@portico/client/employees';
import {useTranslation} from 'react-i18next';
import {ActionButton, DetailSkeleton, Notice, Page} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useOpenScreen} from '../../../routing/useOpenScreen.js';
import {FileDropZone} from './FileDropZone.jsx';
import {ImportPreview} from './ImportPreview.jsx';

export function ImportPage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {templateDownload, previewing, preview, importing, errorText, ...flow} =
    useEmployeeImport();

  async function inviteEmployees() {
    if (await importing.run()) openScreen('Employees', {tab: 'invited'});
  }

  return (
    <Page
      title={t('employeeImport.title')}
      subtitle={t('employeeImport.subtitle')}
      backTo={getPath('Employees')}
      actions={
        <ActionButton
          variant="default"
          icon="tray-arrow-down"
          label={t('employeeImport.downloadTemplate')}
          loading={templateDownload.isRunning}
          onClick={() => templateDownload.run()}
        />
      }
    >
      <FileDropZone fileName={flow.fileName} hint={flow.fileHint} onFile={previewing.run}>
        {preview?.newCount > 0 && (
          <ActionButton
            icon="email-fast-outline"
            label={preview.submitLabel}
            loading={importing.isRunning}
            onClick={inviteEmployees}
          />
        )}
      </FileDropZone>
      {errorText && <Notice tone="danger" message={errorText} />}
      {previewing.isRunning && <DetailSkeleton />}
      {preview && <ImportPreview preview={preview} onShowMoreFaults={flow.showMoreFaults} />}
    </Page>
  );
}
