import {Text} from '@mantine/core';
import {useId} from 'react';
import classes from './CodeInput.module.css';

/** One input drawn as `length` boxes, so that paste, autofill and screen readers all work. */
export function CodeInput({label, length, value, error, onChange, ...inputProps}) {
  const errorId = useId();
  const activeIndex = Math.min(value.length, length - 1);

  function replaceWithPaste(event) {
    event.preventDefault();
    onChange(event.clipboardData.getData('text'));
  }

  return (
    <div>
      <div className={classes.boxes}>
        <input
          className={classes.input}
          inputMode="numeric"
          autoComplete="one-time-code"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          value={value}
          onChange={event => onChange(event.currentTarget.value)}
          onPaste={replaceWithPaste}
          {...inputProps}
        />
        {Array.from({length}, (_, index) => (
          <span
            key={index}
            className={classes.box}
            data-active={index === activeIndex || undefined}
            aria-hidden="true"
          >
            {value[index]}
          </span>
        ))}
      </div>
      {error && (
        <Text id={errorId} role="alert" c="danger" mt="sm">
          {error}
        </Text>
      )}
    </div>
  );
}
