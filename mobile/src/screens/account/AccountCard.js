import {useAccountSummary} from '@portico/client/account';
import {Avatar, ChipList, ListCard, ListRow} from '../../components/index.js';

export function AccountCard() {
  const {name, subtitle, chips} = useAccountSummary();
  return (
    <ListCard>
      <ListRow leading={<Avatar name={name} size={56} />} title={name} subtitle={subtitle}>
        {chips.length > 0 && <ChipList chips={chips} />}
      </ListRow>
    </ListCard>
  );
}
