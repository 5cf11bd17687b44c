import {Button, FileButton, Group, Text} from '@mantine/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, IconDisc, Illustration} from '../../../components/index.js';
import classes from './FileDropZone.module.css';

/** Takes a dropped or chosen file. `children` are further buttons beside the file's name. */
export function FileDropZone({fileName, hint, onFile, children}) {
  const {t} = useTranslation();
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const resetInputRef = useRef(null);

  function selectFile(file) {
    if (file) onFile(file);
    // Otherwise choosing the same file again, after correcting it, fires no change event.
    resetInputRef.current();
  }

  function allowDrop(event) {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function dropFile(event) {
    event.preventDefault();
    setIsDraggedOver(false);
    selectFile(event.dataTransfer.files[0]);
  }

  return (
    <Card
      className={fileName ? classes.filledZone : classes.emptyZone}
      data-dragged-over={isDraggedOver || undefined}
      onDragOver={allowDrop}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={dropFile}
    >
      {fileName ? <IconDisc icon="file-delimited-outline" /> : <Illustration name="documents" />}
      <Text component="h2" variant={fileName ? 'heading' : 'title'} className={classes.title}>
        {fileName ?? t('employeeImport.dropFile')}
      </Text>
      {!fileName && (
        <Text c="dimmed" maw="28rem">
          {hint}
        </Text>
      )}
      <Group className={classes.buttons}>
        <FileButton accept=".csv,.tsv,.txt,text/csv" resetRef={resetInputRef} onChange={selectFile}>
          {buttonProps => (
            <Button variant={fileName ? 'default' : 'filled'} {...buttonProps}>
              {fileName ? t('employeeImport.chooseAnotherFile') : t('employeeImport.chooseFile')}
            </Button>
          )}
        </FileButton>
        {children}
      </Group>
    </Card>
  );
}
