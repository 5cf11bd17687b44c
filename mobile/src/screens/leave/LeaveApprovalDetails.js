import {describeTeamLeave, listLeaveDetailRows, listRequestBalances} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Column, DetailsCard, ProgressBar, Row, Text} from '../../components/index.js';
import {TeamLeaveRow} from './TeamLeaveRow.js';

function renderBalance({name, remainingText, yearlyText, summaryText, fraction, tone, effect}) {
  return (
    <Column key={name} gap="sm">
      <Row justify="space-between" isWrapping>
        <Text color="textSecondary">{name}</Text>
        <Text variant="label">{`${remainingText} ${yearlyText}`}</Text>
      </Row>
      <ProgressBar fraction={fraction} tone={tone} accessibilityLabel={summaryText} />
      {effect && (
        <Text variant="caption" color={effect.isOverdrawn ? 'danger' : 'textSecondary'}>
          {effect.text}
        </Text>
      )}
    </Column>
  );
}

export function LeaveApprovalDetails({request}) {
  const {t} = useTranslation();
  const balances = listRequestBalances(request);
  const teamLeave = request.teamLeave.map(describeTeamLeave);

  return (
    <>
      <DetailsCard details={listLeaveDetailRows(request)} />
      {balances.length > 0 && (
        <Card>
          <Text role="heading" variant="heading">
            {t('leave.detail.balance')}
          </Text>
          {balances.map(renderBalance)}
        </Card>
      )}
      <Card>
        <View>
          <Text role="heading" variant="heading">
            {t('leave.detail.whoIsAway')}
          </Text>
          {teamLeave.map(leave => (
            <TeamLeaveRow key={leave.id} leave={leave} />
          ))}
        </View>
        {teamLeave.length === 0 && (
          <Text color="textSecondary">{t('leave.detail.nobodyElseAway')}</Text>
        )}
      </Card>
    </>
  );
}
