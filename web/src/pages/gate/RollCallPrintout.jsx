import {joinDetails} from '@portico/client/format';
import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';
import classes from './RollCallPrintout.module.css';

/** Visible only on paper, where it replaces the page. */
export function RollCallPrintout({rollCall: {title, subtitle, sections}}) {
  const {t} = useTranslation();
  const headers = [
    t('gate.onSite.accountedFor'),
    t('common.name'),
    t('gate.onSite.details'),
    t('gate.onSite.phone'),
    t('gate.onSite.arrived'),
  ];
  return createPortal(
    <article className={classes.printout}>
      <h1>{title}</h1>
      <p>{subtitle}</p>
      {sections.map(section => (
        <table key={section.title}>
          <caption>{section.title}</caption>
          <thead>
            <tr>
              {headers.map(header => (
                <th key={header}>{header}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {section.people.map(person => (
              <tr key={person.id}>
                <td>
                  <span className={classes.checkbox} />
                </td>
                <th scope="row">{person.name}</th>
                <td>{joinDetails(person.chip.label, person.details)}</td>
                <td>{person.phone}</td>
                <td>{person.arrivalText}</td>
              </tr>
            ))}
          </tbody>
        </table>
      ))}
    </article>,
    document.body,
  );
}
