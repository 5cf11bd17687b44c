import {Text} from '@mantine/core';
import {useAction} from '@portico/client/forms';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyState} from '../../components/index.js';
import {useCameraStream} from '../../services/camera/useCameraStream.js';
import {captureScan} from '../../services/idScans.js';
import classes from './IdCamera.module.css';

// Small print needs more pixels than a face does.
const VIDEO_SIZE = {width: {ideal: 1920}, height: {ideal: 1440}};

export function IdCamera({onCapture}) {
  const {t} = useTranslation();
  const videoRef = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const {stream, errorCode, restart} = useCameraStream({
    facingMode: 'environment',
    videoSize: VIDEO_SIZE,
  });
  const capturing = useAction(async () => onCapture(await captureScan(videoRef.current)));

  useEffect(() => {
    if (stream) videoRef.current.srcObject = stream;
    return () => setIsPlaying(false);
  }, [stream]);

  if (errorCode) {
    return (
      <EmptyState
        isCompact
        illustration="camera"
        message={t(`errors.${errorCode}`)}
        action={{label: t('common.retry'), onClick: restart}}
      />
    );
  }
  return (
    <>
      <div className={classes.stage}>
        <video
          ref={videoRef}
          aria-label={t('govId.scan.preview')}
          autoPlay
          muted
          playsInline
          onPlaying={() => setIsPlaying(true)}
        />
        <div className={classes.guide} />
      </div>
      <Text c="dimmed" ta="center">
        {t('govId.scan.guide')}
      </Text>
      <ActionButton
        size="lg"
        icon="camera-outline"
        label={t('govId.scan.takePhoto')}
        disabled={!isPlaying}
        onClick={capturing.run}
      />
    </>
  );
}
