import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Text} from '../../components/index.js';

export function OwnVisitActions({visit, onCancel, onCheckOut}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canReschedule, canCancel, canCheckOut} = visit.actions;

  if (canCheckOut) {
    return (
      <Button
        label={t('visits.actions.checkOut')}
        icon="logout"
        variant="outlined"
        onPress={() => onCheckOut(visit)}
      />
    );
  }
  if (visit.canBookAgain) {
    return (
      <Button
        label={t('visits.actions.bookAgain')}
        variant="outlined"
        onPress={() => navigation.navigate('BookVisit', {code: visit.organisationCode})}
      />
    );
  }
  if (!visit.isAwaitingArrival) return null;
  return (
    <>
      <ButtonRow>
        <Button
          label={t('visits.actions.reschedule')}
          variant="outlined"
          isDisabled={!canReschedule}
          onPress={() => navigation.navigate('BookVisit', {visitId: visit.id})}
        />
        {canCancel && (
          <Button
            label={t('visits.actions.cancel')}
            variant="outlined"
            tone="danger"
            onPress={() => onCancel(visit)}
          />
        )}
      </ButtonRow>
      <Text variant="caption" color="textSecondary" align="center">
        {visit.rescheduleHint}
      </Text>
    </>
  );
}
