import {describeComparison} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, Divider, Row, Text} from '../../components/index.js';
import {CardHeading} from './CardHeading.js';
import {PunchList} from './PunchList.js';

/** A request's times beside the recorded ones, for its author and for its approvers. */
export function RegularisationComparison({regularisation}) {
  const {t} = useTranslation();
  const {title, chip, afterLabel, rows, details, punches} = describeComparison(regularisation);
  const beforeLabel = t('regularisation.detail.before');

  return (
    <>
      <Card>
        <CardHeading title={title} chip={chip} />
        <Row gap="xs" aria-hidden>
          {['', beforeLabel, afterLabel].map(label => (
            <Text key={label} variant="caption" color="textSecondary" align="right" isFlexible>
              {label}
            </Text>
          ))}
        </Row>
        {rows.map(({key, label, before, after, isChanged}) => (
          <Row
            key={key}
            gap="xs"
            accessible
            aria-label={`${label}: ${beforeLabel} ${before}, ${afterLabel} ${after}`}
          >
            <Text color="textSecondary" isFlexible>
              {label}
            </Text>
            <Text variant="label" color="textSecondary" align="right" isFlexible>
              {before}
            </Text>
            <Text variant="label" color={isChanged ? 'primary' : 'text'} align="right" isFlexible>
              {after}
            </Text>
          </Row>
        ))}
        <Divider />
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      <PunchList punches={punches} />
    </>
  );
}
