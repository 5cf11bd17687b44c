import {useWindowEvent} from '@mantine/hooks';
import {useAction} from '@portico/client/forms';
import {formatRollCall, useOnSite} from '@portico/client/gate';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  FilterChips,
  IconButton,
  Page,
  SiteField,
  StatCard,
  StatGrid,
} from '../../components/index.js';
import {canShareText, shareText} from '../../services/sharing.js';
import {OnSiteTable} from './OnSiteTable.jsx';
import {RollCallPrintout} from './RollCallPrintout.jsx';

export function OnSitePage() {
  const {t} = useTranslation();
  const [rollCall, setRollCall] = useState(null);
  const onSite = useOnSite({onRollCall: setRollCall});
  const sharing = useAction(async () => shareText(formatRollCall(await onSite.loadRollCall())));

  useEffect(() => {
    if (rollCall) window.print();
  }, [rollCall]);
  // A later print from the browser's menu must not show this snapshot.
  useWindowEvent('afterprint', () => setRollCall(null));

  const actions = (
    <>
      <SiteField
        aria-label={t('common.site')}
        emptyLabel={t('common.allSites')}
        {...onSite.siteFilter}
      />
      {canShareText() && (
        <IconButton
          variant="default"
          icon="share-variant-outline"
          label={t('gate.onSite.share')}
          onClick={sharing.run}
        />
      )}
      <ActionButton
        icon="printer-outline"
        label={t('gate.onSite.print')}
        loading={onSite.rollCallExport.isRunning}
        onClick={onSite.rollCallExport.run}
      />
    </>
  );
  return (
    <Page title={t('navigation.screens.OnSite')} subtitle={onSite.subtitle} actions={actions}>
      <StatGrid>
        {onSite.stats.map(({name, ...stat}) => (
          <StatCard key={name} {...stat} />
        ))}
      </StatGrid>
      <Card>
        <FilterChips label={t('gate.onSite.show')} {...onSite.kindFilter} />
        <OnSiteTable list={onSite.list} />
      </Card>
      {rollCall && <RollCallPrintout rollCall={rollCall} />}
    </Page>
  );
}
