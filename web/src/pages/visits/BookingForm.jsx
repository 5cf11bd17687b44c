import {Divider, Group, Input, Text} from '@mantine/core';
import {useBookingForm} from '@portico/client/visits';
import {MAX_PURPOSE_LENGTH} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {Navigate} from 'react-router';
import {
  Card,
  Form,
  FormError,
  IconDisc,
  Notice,
  SelectField,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {DatePicker} from './DatePicker.jsx';
import {HostPicker} from './HostPicker.jsx';
import {OptionGrid} from './OptionGrid.jsx';
import {SelectionRow} from './SelectionRow.jsx';
import {SlotPicker} from './SlotPicker.jsx';

export function BookingForm({organisation, visit, onChangeOrganisation}) {
  const {t} = useTranslation();
  const {form, savedVisit, ...booking} = useBookingForm(organisation, visit);

  if (savedVisit) return <Navigate to={getPath('VisitDetail', {id: savedVisit.id})} replace />;
  return (
    <Form form={form} isGuarded>
      {visit && <Notice tone="warning" message={booking.rescheduleWarning} />}
      <Card>
        <SelectionRow
          leading={<IconDisc icon="office-building-outline" tone="primary" />}
          title={organisation.name}
          subtitle={booking.organisationCaption}
          changeLabel={t('visits.booking.changeOrganisation')}
          onChange={onChangeOrganisation}
        />
        <Divider />
        {!visit && <HostPicker picker={booking.hostPicker} />}
        <SelectField form={form} name="siteId" {...booking.siteField} />
      </Card>
      <Card>
        <DatePicker picker={booking.datePicker} />
        <SlotPicker picker={booking.slotPicker} />
        <Input.Wrapper labelElement="div" label={t('visits.booking.duration')}>
          <OptionGrid
            label={t('visits.booking.duration')}
            variant="row"
            options={booking.durationOptions}
            {...form.getField('durationMinutes')}
          />
        </Input.Wrapper>
      </Card>
      <Card>
        <TextField
          form={form}
          name="purpose"
          label={t('visits.fields.purpose')}
          placeholder={t('visits.booking.purposePlaceholder')}
          maxLength={MAX_PURPOSE_LENGTH}
        />
        <FormError form={form} />
        <Group gap="md" justify="space-between" mt="xs">
          <Text variant="label" aria-live="polite">
            {booking.summaryText}
          </Text>
          <SubmitButton
            form={form}
            size="lg"
            w={{base: '100%', xs: 'auto'}}
            label={booking.submitLabel}
            disabled={!booking.canSubmit}
          />
        </Group>
      </Card>
    </Form>
  );
}
