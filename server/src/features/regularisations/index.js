export const regularisationsFeature = {};
