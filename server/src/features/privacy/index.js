export const privacyFeature = {describePerson: () => ({deletionRequest: null})};
