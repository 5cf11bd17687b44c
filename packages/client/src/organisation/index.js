export {organisationApi} from './organisationApi.js';
export {useCreateOrganisationForm} from './useCreateOrganisationForm.js';
export {useOrganisationClosure} from './useOrganisationClosure.js';
export {useOrganisationCode} from './useOrganisationCode.js';
export {useOrganisationForm} from './useOrganisationForm.js';
export {useSetupSteps} from './useSetupSteps.js';
export {useTimeZoneOptions} from './useTimeZoneOptions.js';
