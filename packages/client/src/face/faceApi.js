import {FACE_CONSENT_VERSION} from '@portico/domain/face';
import {api} from '../api/index.js';

// A visitor's ID and visits depend on their face.
const FACE_CHANGE_TAGS = ['Me', 'Attendance', 'GovIds', 'Visits'];

export const faceApi = api.injectEndpoints({
  endpoints: build => ({
    getOwnFace: build.query({
      query: () => ({url: '/me/face'}),
      providesTags: ['Me'],
    }),
    decideConsent: build.mutation({
      query: decision => ({
        url: '/me/consent',
        method: 'POST',
        body: {decision, version: FACE_CONSENT_VERSION},
      }),
      invalidatesTags: FACE_CHANGE_TAGS,
    }),
    withdrawConsent: build.mutation({
      query: () => ({url: '/me/consent', method: 'DELETE'}),
      invalidatesTags: FACE_CHANGE_TAGS,
    }),
    enrolFace: build.mutation({
      query: ({idempotencyKey, ...form}) => ({
        url: '/face/enrol',
        method: 'POST',
        form,
        idempotencyKey,
      }),
      invalidatesTags: FACE_CHANGE_TAGS,
    }),
    requestFaceReset: build.mutation({
      query: () => ({url: '/face/reset-request', method: 'POST'}),
      invalidatesTags: ['Me', 'Security'],
    }),
    requestWebcam: build.mutation({
      query: body => ({url: '/face/webcam-request', method: 'POST', body}),
      invalidatesTags: ['Me', 'Security'],
    }),
  }),
});
