import {useTranslation} from 'react-i18next';
import {
  Avatar,
  FieldFrame,
  ListCard,
  ListRow,
  ListSkeleton,
  SearchField,
} from '../../components/index.js';
import {SelectionCard} from './SelectionCard.js';

export function HostPicker({picker}) {
  const {t} = useTranslation();
  const {search, selectedName, hosts} = picker;
  const label = t('visits.fields.host');

  if (selectedName) {
    return (
      <FieldFrame label={label}>
        <SelectionCard
          leading={<Avatar name={selectedName} />}
          title={selectedName}
          changeLabel={t('visits.booking.changeHost')}
          onChange={picker.clearHost}
        />
      </FieldFrame>
    );
  }
  return (
    <>
      <SearchField
        label={label}
        accessibilityLabel={label}
        placeholder={t('common.searchByName')}
        value={search.text}
        onChangeText={search.setText}
        hint={picker.hint}
        error={picker.error}
      />
      {picker.isLoading && <ListSkeleton rowCount={2} />}
      {hosts.length > 0 && (
        <ListCard>
          {hosts.map(host => (
            <ListRow
              key={host.id}
              leading={<Avatar name={host.name} />}
              title={host.name}
              hasChevron={false}
              onPress={() => picker.selectHost(host)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
