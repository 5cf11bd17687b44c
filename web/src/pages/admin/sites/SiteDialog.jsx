import {Stack, Text} from '@mantine/core';
import {useSiteForm} from '@portico/client/sites';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  FieldRow,
  FormDialog,
  Notice,
  TextField,
  TimeZoneField,
} from '../../../components/index.js';

export function SiteDialog({site, onClose}) {
  const {t} = useTranslation();
  const {form, title, submitLabel, radiusHint, changeLatitude, locating, locationNotice} =
    useSiteForm(site);
  return (
    <FormDialog
      isOpen
      onClose={onClose}
      size="34rem"
      title={title}
      form={form}
      submitLabel={submitLabel}
    >
      <TextField
        form={form}
        name="name"
        data-autofocus
        autoComplete="off"
        label={t('sites.fields.name')}
        placeholder={t('sites.fields.namePlaceholder')}
      />
      <ActionButton
        variant="light"
        icon="crosshairs-gps"
        label={t('sites.useMyLocation')}
        loading={locating.isRunning}
        onClick={() => locating.run()}
      />
      {locationNotice && <Notice tone={locationNotice.tone} message={locationNotice.message} />}
      <Stack gap={6}>
        <FieldRow>
          <TextField
            form={form}
            name="lat"
            label={t('sites.fields.lat')}
            onChange={changeLatitude}
          />
          <TextField form={form} name="lng" label={t('sites.fields.lng')} />
        </FieldRow>
        <Text variant="caption" c="dimmed">
          {t('sites.fields.coordinatesHint')}
        </Text>
      </Stack>
      <FieldRow>
        <TextField
          form={form}
          name="radiusM"
          inputMode="numeric"
          suffix="m"
          label={t('sites.fields.radius')}
          hint={radiusHint}
        />
        <TimeZoneField form={form} name="timeZone" label={t('sites.fields.timeZone')} />
      </FieldRow>
    </FormDialog>
  );
}
