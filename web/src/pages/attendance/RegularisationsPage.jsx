import {Text} from '@mantine/core';
import {useRegularisations} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DataTable,
  EmptyState,
  Notice,
  Page,
  SplitLayout,
  StatusChip,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {RegularisationDialog} from './RegularisationDialog.jsx';
import {SuggestedDaysCard} from './SuggestedDaysCard.jsx';
import {useDialogSubject} from './useDialogSubject.js';

export function RegularisationsPage() {
  const {t} = useTranslation();
  const {list, suggestions, pendingText, limitMessage} = useRegularisations();
  const dialog = useDialogSubject();

  const columns = [
    {
      key: 'day',
      header: t('regularisation.form.day'),
      width: '9rem',
      render: ({title}) => (
        <Text component="span" variant="label">
          {title}
        </Text>
      ),
    },
    {
      key: 'times',
      header: t('regularisation.times'),
      width: '9rem',
      render: ({timesText}) => timesText,
    },
    {
      key: 'reason',
      header: t('regularisation.reason'),
      render: ({reason}) => (
        <Text lineClamp={2} inherit>
          {reason}
        </Text>
      ),
    },
    {key: 'status', header: t('common.status'), render: ({chip}) => <StatusChip {...chip} />},
  ];

  return (
    <Page
      title={t('regularisation.title')}
      subtitle={t('regularisation.subtitle')}
      actions={
        <ActionButton
          icon="plus"
          label={t('regularisation.newRequest')}
          disabled={Boolean(limitMessage)}
          onClick={() => dialog.open({})}
        />
      }
    >
      {limitMessage && <Notice tone="warning" message={limitMessage} />}
      <SplitLayout
        aside={
          suggestions && <SuggestedDaysCard suggestions={suggestions} onRegularise={dialog.open} />
        }
      >
        <Card
          title={t('regularisation.myRequests')}
          action={pendingText && <StatusChip label={pendingText} />}
        >
          <DataTable
            label={t('regularisation.myRequests')}
            list={list}
            columns={columns}
            getRowLink={({id}) => getPath('RegularisationDetail', {id})}
            emptyState={
              <EmptyState
                illustration="clock"
                title={t('regularisation.emptyTitle')}
                message={t('regularisation.emptyMessage')}
              />
            }
          />
        </Card>
      </SplitLayout>
      {dialog.subject && <RegularisationDialog draft={dialog.subject} onClose={dialog.close} />}
    </Page>
  );
}
