import {Box, Text} from '@mantine/core';
import classes from './Card.module.css';

export function Card({title, description, action, gap, className = '', children, ...boxProps}) {
  return (
    <Box
      component="section"
      className={`${classes.card} ${className}`}
      data-gap={gap}
      {...boxProps}
    >
      {(title || action) && (
        <div className={classes.header}>
          <div className={classes.titles}>
            {title && (
              <Text component="h2" variant="heading">
                {title}
              </Text>
            )}
            {description && (
              <Text variant="caption" c="dimmed">
                {description}
              </Text>
            )}
          </div>
          {action}
        </div>
      )}
      {children}
    </Box>
  );
}
