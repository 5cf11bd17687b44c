import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionHeader} from '../../components/index.js';

export function AttentionList({items}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('overview.attention')} />
      <ListCard>
        {items.map(({kind, screen, params, ...row}) => (
          <ListRow key={kind} {...row} onPress={() => navigation.navigate(screen, params)} />
        ))}
      </ListCard>
    </>
  );
}
