import {useEmployeeImport} from '@portico/client/employees';
import {useAction} from '@portico/client/forms';
import {useServices} from '@portico/client/services';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListSkeleton,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {ImportPreview} from './ImportPreview.js';

export function EmployeeImportScreen({navigation}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const {
    fileName,
    fileHint,
    templateDownload,
    previewing,
    preview,
    showMoreFaults,
    importing,
    errorText,
  } = useEmployeeImport();
  const canImport = preview?.newCount > 0;

  const fileSelection = useAction(async () => {
    const file = await files.pickFile();
    if (file) await previewing.run(file);
  });

  async function importFile() {
    if (await importing.run()) navigation.popTo('Employees', {tab: 'invited'});
  }

  function renderContent() {
    if (previewing.isRunning) return <ListSkeleton />;
    if (preview) return <ImportPreview preview={preview} onShowMoreFaults={showMoreFaults} />;
    return (
      <EmptyState
        illustration="documents"
        title={t('employeeImport.subtitle')}
        message={fileHint}
        action={{
          label: t('employeeImport.downloadTemplate'),
          icon: 'tray-arrow-down',
          variant: 'outlined',
          isCompact: true,
          isLoading: templateDownload.isRunning,
          onPress: templateDownload.run,
        }}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice message={errorText} />
      {canImport && (
        <Button label={preview.submitLabel} isLoading={importing.isRunning} onPress={importFile} />
      )}
      <Button
        label={fileName ? t('employeeImport.chooseAnotherFile') : t('employeeImport.chooseFile')}
        variant={canImport ? 'text' : 'filled'}
        isCompact={canImport}
        isLoading={fileSelection.isRunning}
        isDisabled={importing.isRunning}
        onPress={fileSelection.run}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('employeeImport.title')} subtitle={fileName} />}
      footer={footer}
    >
      {renderContent()}
    </Screen>
  );
}
