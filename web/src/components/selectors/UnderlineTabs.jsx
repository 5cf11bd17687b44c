import {Tabs} from '@mantine/core';
import {useEffect, useRef} from 'react';
import classes from './UnderlineTabs.module.css';

/** `children` is the content of the selected tab. */
export function UnderlineTabs({label, options, value, onChange, children}) {
  const listRef = useRef(null);

  // Centres the selected tab in a narrow window. scrollIntoView would also scroll the page.
  useEffect(() => {
    const list = listRef.current;
    const tab = list.querySelector('[aria-selected="true"]');
    if (tab) list.scrollLeft = tab.offsetLeft - (list.clientWidth - tab.offsetWidth) / 2;
  }, [value]);

  return (
    <Tabs value={value} onChange={onChange} classNames={classes}>
      <Tabs.List ref={listRef} aria-label={label}>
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
