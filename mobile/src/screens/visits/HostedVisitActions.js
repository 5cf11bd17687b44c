import {useAction} from '@portico/client/forms';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button, ButtonRow} from '../../components/index.js';
import {ManualCheckInButton} from '../gate/ManualCheckInButton.js';
import {BlockButton} from './BlockButton.js';

export function HostedVisitActions({visit, actions, phoneUrl, canBlock}) {
  const {t} = useTranslation();
  const calling = useAction(() => Linking.openURL(phoneUrl));

  return (
    <>
      <ManualCheckInButton visit={visit} />
      <ButtonRow>
        {phoneUrl && (
          <Button
            label={t('visits.actions.call')}
            icon="phone-outline"
            variant="outlined"
            isCompact
            onPress={calling.run}
          />
        )}
        {actions
          .filter(action => action.isAvailable)
          .map(({name, icon, tone, confirmation}) => (
            <Button
              key={name}
              label={t(`visits.actions.${name}`)}
              icon={icon}
              tone={tone}
              variant="outlined"
              isCompact
              onPress={() => confirmation.open(visit)}
            />
          ))}
        {canBlock && <BlockButton visit={visit} />}
      </ButtonRow>
    </>
  );
}
