import {api} from '../api/index.js';

export const overviewApi = api.injectEndpoints({
  endpoints: build => ({
    getOverview: build.query({
      query: params => ({url: '/overview', params}),
      providesTags: [
        'Attendance',
        'Deletions',
        'Employees',
        'Gate',
        'GovIds',
        'Kiosks',
        'Leave',
        'Security',
        'Visits',
      ],
    }),
  }),
});
