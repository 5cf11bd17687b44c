import {Box, Flex} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {ActionButton, ListRow} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function OwnVisitRow({visit: {id, row, hasCard}}) {
  const {t} = useTranslation();

  return (
    <Flex direction={{base: 'column', xs: 'row'}} align={{xs: 'center'}} columnGap="lg">
      <Box flex={1} miw={0}>
        <ListRow {...row} to={getPath('VisitDetail', {id})} />
      </Box>
      {hasCard && (
        <ActionButton
          variant="light"
          mb={{base: 'md', xs: 0}}
          icon="qrcode"
          label={t('visits.actions.showCard')}
          to={getPath('VisitCard', {id})}
        />
      )}
    </Flex>
  );
}
