import {Center} from '@mantine/core';
import {Logo} from '../components/index.js';

export function Splash() {
  return (
    <Center mih="100dvh" aria-busy="true">
      <Logo size={64} />
    </Center>
  );
}
