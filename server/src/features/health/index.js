import {Router} from 'express';

const routes = Router();

// The server listens only after the face engine has loaded its models.
routes.get('/health', async ({context}, response) => {
  await context.database.execute('SELECT 1');
  response.json({status: 'ok'});
});

export const healthFeature = {routes};
