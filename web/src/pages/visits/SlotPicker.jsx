import {Box, Input, Skeleton} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Notice, UnderlineTabs} from '../../components/index.js';
import {OptionGrid} from './OptionGrid.jsx';

export function SlotPicker({picker}) {
  const {t} = useTranslation();
  const label = t('visits.booking.time');

  function renderSlots() {
    if (picker.isLoading) return <Skeleton aria-busy height={156} radius="md" />;
    if (picker.loadErrorText) {
      const retryAction = {label: t('common.retry'), onClick: picker.retry};
      return <Notice tone="danger" message={picker.loadErrorText} action={retryAction} />;
    }
    if (picker.options.length === 0) return <Notice message={t('visits.booking.noSlots')} />;
    return (
      <UnderlineTabs label={label} {...picker.tabs}>
        <OptionGrid
          label={label}
          options={picker.options}
          value={picker.value}
          onChange={picker.onChange}
        />
      </UnderlineTabs>
    );
  }

  return (
    <Input.Wrapper
      labelElement="div"
      label={label}
      description={picker.hint}
      error={picker.error}
      mt="xs"
    >
      <Box mb="sm" data-invalid={picker.error ? true : undefined}>
        {renderSlots()}
      </Box>
    </Input.Wrapper>
  );
}
