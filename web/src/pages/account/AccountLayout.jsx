import {Stack, Text} from '@mantine/core';
import {usePerson} from '@portico/client/session';
import {useAppearanceSettings} from '@portico/client/settings';
import {ActionButton, Logo, usePageTitle} from '../../components/index.js';
import classes from './AccountLayout.module.css';
import {SignedInFooter} from './SignedInFooter.jsx';
import {WelcomePanel} from './WelcomePanel.jsx';

/** The frame of the pages that come before the app shell: sign-in and onboarding. */
export function AccountLayout({title, message, artwork, footer, showsWelcome = false, children}) {
  const person = usePerson();
  const {language, otherLanguage} = useAppearanceSettings();
  usePageTitle(title);

  return (
    <div className={classes.layout} data-welcome={showsWelcome || undefined}>
      <div className={classes.column}>
        <header className={classes.header}>
          <Logo hasName />
          <ActionButton
            variant="subtle"
            color="neutral"
            px="md"
            icon="web"
            lang={otherLanguage.value}
            label={otherLanguage.label}
            onClick={() => language.onChange(otherLanguage.value)}
          />
        </header>
        <Stack component="main" gap="xl" className={classes.main}>
          {artwork}
          <Stack gap="sm">
            <Text component="h1" variant="display">
              {title}
            </Text>
            <Text c="dimmed">{message}</Text>
          </Stack>
          {children}
        </Stack>
        <footer className={classes.footer}>
          {person ? <SignedInFooter email={person.email} /> : footer}
        </footer>
      </div>
      <WelcomePanel />
    </div>
  );
}
