import {MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT} from '@portico/domain/organisations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientError, useDownload} from '../api/index.js';
import {formatNumber} from '../format/index.js';
import {useAction, useTask} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {describeImportPreview, FAULT_PAGE_SIZE} from './describeImportPreview.js';
import {employeesApi} from './employeesApi.js';

const TEMPLATE_REQUEST = {
  url: '/invitations/import-template',
  fileName: 'portico-employees-template.csv',
  mimeType: 'text/csv',
};

/** Choose a file, read its preview, then invite. Nothing is stored before `importing.run()`. */
export function useEmployeeImport() {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const download = useDownload();
  const [previewImport] = employeesApi.usePreviewEmployeeImportMutation();
  const [importEmployees] = employeesApi.useImportEmployeesMutation();
  const [selection, setSelection] = useState({});
  const [error, setError] = useState(null);
  const [shownFaultCount, setShownFaultCount] = useState(FAULT_PAGE_SIZE);

  async function previewFile(file) {
    setError(null);
    setSelection({file});
    if (file.size > MAX_IMPORT_FILE_BYTES) throw new ClientError('PAYLOAD_TOO_LARGE');
    setSelection({file, report: await previewImport(file).unwrap()});
  }

  function importFile() {
    setError(null);
    return importEmployees(selection.file).unwrap();
  }

  return {
    fileName: selection.file?.name,
    fileHint: t('employeeImport.fileHint', {max: formatNumber(MAX_IMPORT_ROW_COUNT)}),
    templateDownload: useAction(() => download(TEMPLATE_REQUEST)),
    previewing: useTask(previewFile, {onError: setError}),
    preview: selection.report ? describeImportPreview(selection.report, shownFaultCount, t) : null,
    showMoreFaults: () => setShownFaultCount(count => count + FAULT_PAGE_SIZE),
    importing: useTask(importFile, {
      onError: setError,
      successMessage: ({invitedCount}) =>
        t('employeeImport.done', {count: invitedCount, countText: formatNumber(invitedCount)}),
    }),
    errorText: error ? getErrorText(error) : undefined,
  };
}
