import {FileButton, Group, Input, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useAction} from '@portico/client/forms';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, Dialog, IconDisc} from '../../components/index.js';
import {readScanFile} from '../../services/idScans.js';
import {IdCamera} from './IdCamera.jsx';
import classes from './IdScanField.module.css';

export function IdScanField({label, field}) {
  const {t} = useTranslation();
  const [isCameraOpen, camera] = useDisclosure();
  const resetFileInputRef = useRef(null);
  const reading = useAction(async file => {
    // Without the reset, choosing the same file again would fire no change event.
    resetFileInputRef.current();
    if (file) field.onChange(await readScanFile(file));
  });

  function acceptCapture(scan) {
    field.onChange(scan);
    camera.close();
  }

  return (
    <Input.Wrapper labelElement="div" label={label} error={field.error}>
      <div
        role="group"
        aria-label={label}
        className={classes.target}
        data-error={Boolean(field.error)}
      >
        {field.value ? (
          <img
            src={field.value.previewUri}
            alt={t('govId.scan.scanned')}
            className={classes.preview}
          />
        ) : (
          <div className={classes.placeholder}>
            <IconDisc icon="line-scan" tone="primary" size={52} />
            <Text variant="caption" c="dimmed">
              {t('govId.scan.hint')}
            </Text>
          </div>
        )}
        <Group gap="sm" justify="center">
          <ActionButton
            variant="light"
            px="md"
            icon="camera-outline"
            label={t(field.value ? 'govId.scan.retake' : 'govId.scan.useCamera')}
            onClick={camera.open}
          />
          <FileButton
            accept="image/jpeg,image/png,image/webp"
            resetRef={resetFileInputRef}
            onChange={reading.run}
          >
            {buttonProps => (
              <ActionButton
                variant="subtle"
                px="md"
                label={t('govId.scan.chooseFile')}
                loading={reading.isRunning}
                {...buttonProps}
              />
            )}
          </FileButton>
        </Group>
      </div>
      <Dialog isOpen={isCameraOpen} onClose={camera.close} title={label} size="44rem">
        <IdCamera onCapture={acceptCapture} />
      </Dialog>
    </Input.Wrapper>
  );
}
