import {useBookingForm} from '@portico/client/visits';
import {MAX_PURPOSE_LENGTH} from '@portico/domain/visits';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  DiscardGuard,
  FormErrorSummary,
  IconDisc,
  Notice,
  Screen,
  SelectField,
  SubmitButton,
  Text,
  TextField,
} from '../../components/index.js';
import {DatePicker} from './DatePicker.js';
import {HostPicker} from './HostPicker.js';
import {OnboardingProgress} from './OnboardingProgress.js';
import {SelectionCard} from './SelectionCard.js';
import {SlotPicker} from './SlotPicker.js';

export function BookingForm({header, organisation, visit, onChangeOrganisation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {form, savedVisit, ...booking} = useBookingForm(organisation, visit);

  // An effect, so that DiscardGuard is unmounted before the screen is removed.
  useEffect(() => {
    if (savedVisit) navigation.popTo('VisitDetail', {id: savedVisit.id});
  }, [savedVisit, navigation]);

  const footer = (
    <>
      <FormErrorSummary form={form} />
      {Boolean(booking.summaryText) && (
        <Text variant="label" align="center">
          {booking.summaryText}
        </Text>
      )}
      <SubmitButton form={form} label={booking.submitLabel} isDisabled={!booking.canSubmit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <OnboardingProgress step="booking" />
      {visit && <Notice tone="warning" message={booking.rescheduleWarning} />}
      <SelectionCard
        leading={<IconDisc icon="office-building-outline" tone="primary" />}
        title={organisation.name}
        subtitle={booking.organisationCaption}
        changeLabel={t('visits.booking.changeOrganisation')}
        onChange={onChangeOrganisation}
      />
      {!visit && <HostPicker picker={booking.hostPicker} />}
      <SelectField form={form} name="siteId" {...booking.siteField} />
      <DatePicker picker={booking.datePicker} />
      <SlotPicker picker={booking.slotPicker} />
      <ChoiceField
        form={form}
        name="durationMinutes"
        label={t('visits.booking.duration')}
        options={booking.durationOptions}
      />
      <TextField
        form={form}
        name="purpose"
        label={t('visits.fields.purpose')}
        placeholder={t('visits.booking.purposePlaceholder')}
        maxLength={MAX_PURPOSE_LENGTH}
      />
      {!savedVisit && <DiscardGuard form={form} />}
    </Screen>
  );
}
