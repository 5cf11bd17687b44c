import {useSiteActions, useSiteForm} from '@portico/client/sites';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {
  Button,
  Card,
  ConfirmationSheet,
  FieldRow,
  FormScreen,
  IconButton,
  Notice,
  Text,
  TextField,
  TimeZoneField,
} from '../../components/index.js';
import {openSystemSettings} from '../../services/permissions.js';

// The decimal keypad on iOS has no minus sign.
const COORDINATE_KEYBOARD = Platform.select({ios: 'numbers-and-punctuation', android: 'numeric'});

export function SiteFormScreen({route}) {
  const {t} = useTranslation();
  const site = route.params?.site;
  const {form, title, submitLabel, radiusHint, changeLatitude, locating, locationNotice} =
    useSiteForm(site);
  const {removal} = useSiteActions();
  const [isRemoved, setIsRemoved] = useState(false);

  const removeButton = (
    <IconButton
      icon="delete-outline"
      color="danger"
      accessibilityLabel={t('sites.remove')}
      onPress={() => removal.open(site)}
    />
  );
  const settingsAction = {label: t('common.openSettings'), onPress: openSystemSettings};

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={submitLabel}
      headerAction={site && removeButton}
      shouldClose={isRemoved}
    >
      <TextField
        form={form}
        name="name"
        label={t('sites.fields.name')}
        placeholder={t('sites.fields.namePlaceholder')}
        autoCapitalize="words"
      />
      <Card>
        <Button
          label={t('sites.useMyLocation')}
          icon="crosshairs-gps"
          variant="tonal"
          isCompact
          isLoading={locating.isRunning}
          onPress={locating.run}
        />
        {locationNotice && (
          <Notice
            tone={locationNotice.tone}
            message={locationNotice.message}
            action={locationNotice.isDenied && settingsAction}
          />
        )}
        <FieldRow>
          <TextField
            form={form}
            name="lat"
            label={t('sites.fields.lat')}
            keyboardType={COORDINATE_KEYBOARD}
            onChangeText={changeLatitude}
          />
          <TextField
            form={form}
            name="lng"
            label={t('sites.fields.lng')}
            keyboardType={COORDINATE_KEYBOARD}
          />
        </FieldRow>
        <Text variant="caption" color="textSecondary">
          {t('sites.fields.coordinatesHint')}
        </Text>
      </Card>
      <TextField
        form={form}
        name="radiusM"
        label={t('sites.fields.radius')}
        hint={radiusHint}
        suffix="m"
        keyboardType="number-pad"
      />
      <TimeZoneField form={form} name="timeZone" label={t('sites.fields.timeZone')} />
      <ConfirmationSheet confirmation={removal} onConfirmed={() => setIsRemoved(true)} />
    </FormScreen>
  );
}
