import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Button,
  EmployeePickerSheet,
  ErrorNotice,
  IconButton,
  ListRow,
  Notice,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

export function LevelApprovers({level}) {
  const {t} = useTranslation();
  const picker = useDisclosure();

  function renderApprover(approver) {
    const {id, name, isEligible} = approver;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={!isEligible && t('approvals.chains.ineligible')}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('approvals.chains.removeApprover', {name})}
            onPress={() => level.removeApprover(approver)}
          />
        }
      />
    );
  }

  return (
    <>
      {level.approvers.length > 0 && <View>{level.approvers.map(renderApprover)}</View>}
      <ErrorNotice message={level.approverError} />
      <Button
        label={t('approvals.chains.addApprover')}
        icon="account-plus-outline"
        variant="tonal"
        isCompact
        isDisabled={!level.canAddApprover}
        onPress={picker.open}
      />
      <EmployeePickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={level.addApprover}
        title={t('approvals.chains.addApprover')}
        role="approver"
        excludedIds={level.approverIds}
        header={<Notice message={t('approvals.chains.approverHint')} />}
      />
    </>
  );
}
