import {consentSchema, enrolmentSchema, webcamRequestSchema} from '@portico/domain/face';
import {Router} from 'express';
import {requireAccount, requireEmployee, requirePerson} from '../../platform/http/guards.js';
import {readBody} from '../../platform/http/requestInput.js';
import {acceptFrames} from './acceptFrames.js';
import {grantConsent, refuseConsent} from './consent.js';
import {enrolFace} from './enrolment.js';
import {getOwnFace, requestReset} from './ownFace.js';
import {requestWebcam} from './webcams.js';

export const routes = Router();

routes.post('/me/consent', requirePerson, async (request, response) => {
  const {decision, version} = readBody(request, consentSchema);
  if (decision === 'granted') await grantConsent(request.context, version);
  else await refuseConsent(request.context);
  response.sendStatus(204);
});

routes.delete('/me/consent', requireAccount, async (request, response) => {
  await refuseConsent(request.context);
  response.sendStatus(204);
});

routes.get('/me/face', requirePerson, async (request, response) => {
  response.json(await getOwnFace(request.context));
});

routes.post('/face/enrol', requirePerson, acceptFrames, async (request, response) => {
  const {cameraType} = readBody(request, enrolmentSchema);
  response.json(await enrolFace(request.context, {frames: request.uploads, cameraType}));
});

routes.post('/face/reset-request', requireEmployee, async (request, response) => {
  await requestReset(request.context);
  response.sendStatus(204);
});

routes.post('/face/webcam-request', requireEmployee, async (request, response) => {
  response.json(await requestWebcam(request.context, readBody(request, webcamRequestSchema)));
});
