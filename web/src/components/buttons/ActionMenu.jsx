import {Menu} from '@mantine/core';
import {Icon} from '../display/Icon.jsx';
import {IconButton} from './IconButton.jsx';

/** `items` are `{label, icon, onClick, tone}`; falsy ones are skipped. */
export function ActionMenu({label, items}) {
  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <IconButton icon="dots-horizontal" label={label} />
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {items.filter(Boolean).map(item => (
          <Menu.Item
            key={item.label}
            color={item.tone}
            leftSection={item.icon && <Icon name={item.icon} />}
            onClick={item.onClick}
          >
            {item.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
