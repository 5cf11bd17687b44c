import {Modal, Stack} from '@mantine/core';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

export function Dialog({isOpen, onClose, title, size = '30rem', children, ...modalProps}) {
  const {t} = useTranslation();

  // Mantine returns the focus only if the dialog stays mounted after it closes.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    const opener = document.activeElement;
    return () => setTimeout(() => opener.focus({preventScroll: true}));
  }, [isOpen]);

  return (
    <Modal.Root
      opened={isOpen}
      onClose={onClose}
      size={size}
      centered
      radius="lg"
      padding="xl"
      xOffset={12}
      returnFocus={false}
      {...modalProps}
    >
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Header role="presentation">
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton size="xl" iconSize={22} aria-label={t('common.close')} />
        </Modal.Header>
        <Modal.Body>
          <Stack>{children}</Stack>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
