import {Group} from '@mantine/core';
import {useEmployeeOptions} from '@portico/client/employees';
import {useSearch} from '@portico/client/forms';
import {useTranslation} from 'react-i18next';
import {IconButton, PersonLabel, SelectField} from '../../components/index.js';

export function LevelApprovers({level}) {
  const {t} = useTranslation();
  const search = useSearch();
  const {options} = useEmployeeOptions(search.term, {role: 'approver'});

  function addApprover(id, option) {
    level.addApprover({id, name: option.label});
    search.setText('');
  }

  return (
    <>
      {level.approvers.map(approver => (
        <Group key={approver.id} justify="space-between" wrap="nowrap">
          <PersonLabel
            name={approver.name}
            subtitle={!approver.isEligible && t('approvals.chains.ineligible')}
          />
          <IconButton
            icon="close"
            label={t('approvals.chains.removeApprover', {name: approver.name})}
            onClick={() => level.removeApprover(approver)}
          />
        </Group>
      ))}
      <SelectField
        searchable
        label={t('approvals.chains.addApprover')}
        hint={t('approvals.chains.approverHint')}
        placeholder={t('common.searchByName')}
        error={level.approverError}
        disabled={!level.canAddApprover}
        options={options.filter(option => !level.approverIds.includes(option.value))}
        filter={({options: serverMatches}) => serverMatches}
        renderOption={({option}) => (
          <PersonLabel name={option.label} subtitle={option.description} />
        )}
        searchValue={search.text}
        onSearchChange={search.setText}
        value={null}
        onChange={addApprover}
      />
    </>
  );
}
