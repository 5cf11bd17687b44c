import {Group, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {useOpenScreen} from '../../routing/useOpenScreen.js';

const BUTTON_FLEX = {base: 'auto', xs: 'none'};

export function OwnVisitActions({visit, onCancel, onCheckOut}) {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {id, actions} = visit;
  const buttons = [
    visit.qrPayload && {
      name: 'showCard',
      icon: 'qrcode',
      variant: 'filled',
      w: {base: '100%', xs: 'auto'},
      to: getPath('VisitCard', {id}),
    },
    visit.isAwaitingArrival && {
      name: 'reschedule',
      disabled: !actions.canReschedule,
      onClick: () => openScreen('BookVisit', {visitId: id}),
    },
    actions.canCancel && {name: 'cancel', c: 'danger', onClick: () => onCancel(visit)},
    actions.canCheckOut && {name: 'checkOut', icon: 'logout', onClick: () => onCheckOut(visit)},
    visit.canBookAgain && {
      name: 'bookAgain',
      to: getPath('BookVisit', {code: visit.organisationCode}),
    },
  ].filter(Boolean);

  return (
    <>
      <Group gap="sm">
        {buttons.map(({name, ...buttonProps}) => (
          <ActionButton
            key={name}
            variant="default"
            flex={BUTTON_FLEX}
            label={t(`visits.actions.${name}`)}
            {...buttonProps}
          />
        ))}
      </Group>
      {visit.isAwaitingArrival && (
        <Text variant="caption" c="dimmed">
          {visit.rescheduleHint}
        </Text>
      )}
    </>
  );
}
