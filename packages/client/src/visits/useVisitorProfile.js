import {useTranslation} from 'react-i18next';
import {faceApi} from '../face/faceApi.js';
import {joinDetails} from '../format/index.js';
import {describeGovId} from '../govIds/index.js';
import {usePerson} from '../session/index.js';

function describeFaceRow({faceStatus}, t) {
  const isEnrolled = faceStatus === 'enrolled';
  const tone = isEnrolled ? 'success' : 'warning';
  return {
    screenName: isEnrolled ? 'FaceSettings' : 'FaceEnrolment',
    icon: 'face-recognition',
    tone,
    title: t('visits.profile.face'),
    subtitle: t('visits.profile.faceHint'),
    chip: {label: t(isEnrolled ? 'visits.profile.enrolled' : 'visits.profile.notEnrolled'), tone},
  };
}

function describeGovIdRow({govId}, t) {
  const {tone, chip, details} = describeGovId(govId);
  return {
    screenName: 'GovId',
    icon: 'card-account-details-outline',
    tone,
    title: t('govId.title'),
    subtitle: govId ? joinDetails(details[0].label, details[0].value) : t('visits.profile.idHint'),
    chip: {label: chip.label, tone},
  };
}

export function useVisitorProfile() {
  const {t} = useTranslation();
  const person = usePerson();
  const {data: face} = faceApi.useGetOwnFaceQuery();
  return {
    profile: {name: person.name, subtitle: person.company, imageUri: face?.portrait},
    contactDetails: [
      {icon: 'email-outline', label: t('visits.profile.email'), value: person.email},
      {icon: 'phone-outline', label: t('visits.profile.phone'), value: person.phone},
    ],
    identityRows: [describeFaceRow(person, t), describeGovIdRow(person, t)],
  };
}
