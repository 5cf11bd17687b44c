import {Group, Text} from '@mantine/core';
import {createMarkSvg} from '@portico/client/artwork';
import {useTranslation} from 'react-i18next';
import {SvgImage} from './SvgImage.jsx';

export function Logo({size = 36, hasName = false}) {
  const {t} = useTranslation();
  return (
    <Group wrap="nowrap">
      <SvgImage markup={createMarkSvg()} width={size} height={size} />
      {hasName && (
        <Text span variant="title">
          {t('common.appName')}
        </Text>
      )}
    </Group>
  );
}
