import {VisuallyHidden} from '@mantine/core';
import {describeComparison} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, StatusChip} from '../../components/index.js';
import {PunchesCard} from './PunchesCard.jsx';
import classes from './RegularisationComparison.module.css';

/** A request's times beside the recorded ones, for its author and for its approvers. */
export function RegularisationComparison({regularisation}) {
  const {t} = useTranslation();
  const {title, chip, afterLabel, rows, details, punches} = describeComparison(regularisation);
  return (
    <>
      <Card title={title} action={<StatusChip {...chip} />}>
        <table className={classes.table}>
          <thead>
            <tr>
              <th scope="col">
                <VisuallyHidden>{t('regularisation.times')}</VisuallyHidden>
              </th>
              <th scope="col">{t('regularisation.detail.before')}</th>
              <th scope="col">{afterLabel}</th>
            </tr>
          </thead>
          <tbody>
            {rows.map(({key, label, before, after, isChanged}) => (
              <tr key={key}>
                <th scope="row">{label}</th>
                <td>{before}</td>
                <td data-changed={isChanged || undefined}>{after}</td>
              </tr>
            ))}
          </tbody>
        </table>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      <PunchesCard punches={punches} />
    </>
  );
}
