import {Text} from '@mantine/core';
import {useWelcomeHighlights} from '@portico/client/auth';
import {useTranslation} from 'react-i18next';
import {Card, Illustration, ListRow, RowList} from '../../components/index.js';
import classes from './AccountLayout.module.css';

export function WelcomePanel() {
  const {t} = useTranslation();
  const highlights = useWelcomeHighlights();
  return (
    <aside className={classes.panel} aria-label={t('auth.welcome.title')}>
      <div className={classes.panelContent}>
        <div className={classes.arch}>
          <Illustration name="welcome" width={250} />
        </div>
        <div>
          <h2 className={classes.tagline}>{t('auth.welcome.tagline')}</h2>
          <Text fz="lg">{t('auth.welcome.message')}</Text>
        </div>
        <Card component="div" py="sm" w="100%" ta="start" bd={0}>
          <RowList>
            {highlights.map(({key, ...highlight}) => (
              <ListRow key={key} {...highlight} />
            ))}
          </RowList>
        </Card>
      </div>
    </aside>
  );
}
