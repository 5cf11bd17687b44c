import {EmployeeSearchList} from '../lists/EmployeeSearchList.js';
import {BottomSheet} from './BottomSheet.js';

export function EmployeePickerSheet({isOpen, onClose, onSelect, title, ...listProps}) {
  function selectEmployee(employee) {
    onSelect(employee);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} isScrollable={false}>
      <EmployeeSearchList onSelect={selectEmployee} {...listProps} />
    </BottomSheet>
  );
}
