import {Tabs} from '@mantine/core';
import classes from './UnderlineTabs.module.css';

/** `children` is the content of the selected tab. */
export function UnderlineTabs({label, options, value, onChange, children}) {
  return (
    <Tabs value={value} onChange={onChange} classNames={classes}>
      <Tabs.List aria-label={label}>
        {options.map(option => (
          <Tabs.Tab
            key={option.value}
            value={option.value}
            rightSection={option.count > 0 && <span className={classes.count}>{option.count}</span>}
          >
            {option.label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={value}>{children}</Tabs.Panel>
    </Tabs>
  );
}
