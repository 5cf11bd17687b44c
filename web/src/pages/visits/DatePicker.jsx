import {useTranslation} from 'react-i18next';
import {PeriodSwitcher} from '../../components/index.js';
import {OptionGrid} from './OptionGrid.jsx';

export function DatePicker({picker}) {
  const {t} = useTranslation();

  return (
    <>
      <PeriodSwitcher {...picker.pageSwitcher} />
      <OptionGrid
        label={t('common.date')}
        variant="row"
        options={picker.options}
        value={picker.date}
        onChange={picker.selectDate}
      />
    </>
  );
}
