import {useTranslation} from 'react-i18next';
import {Avatar, Icon, ListRow, ListSkeleton, RowList, TextField} from '../../components/index.js';
import {SelectionRow} from './SelectionRow.jsx';

export function HostPicker({picker}) {
  const {t} = useTranslation();
  const {search, selectedName, hosts} = picker;

  if (selectedName) {
    // The row that was pressed is gone, so the focus moves to its replacement.
    return (
      <SelectionRow
        leading={<Avatar name={selectedName} />}
        title={selectedName}
        subtitle={t('visits.fields.host')}
        changeLabel={t('visits.booking.changeHost')}
        onChange={picker.clearHost}
        autoFocus
      />
    );
  }
  return (
    <>
      <TextField
        type="search"
        autoComplete="off"
        label={t('visits.fields.host')}
        placeholder={t('common.searchByName')}
        leftSection={<Icon name="magnify" />}
        value={search.text}
        onChange={search.setText}
        hint={picker.hint}
        error={picker.error}
      />
      {picker.isLoading && <ListSkeleton rowCount={2} />}
      {hosts.length > 0 && (
        <RowList>
          {hosts.map(host => (
            <ListRow
              key={host.id}
              leading={<Avatar name={host.name} />}
              title={host.name}
              onClick={() => picker.selectHost(host)}
            />
          ))}
        </RowList>
      )}
    </>
  );
}
