import { json, Router, urlencoded, type Request } from 'express';
import { accountNamed } from './accounts';
import { byHandPage, spreadsheetPage } from './byHandPage';
import { googleRouter } from './google';
import { HAPPENINGS } from './happenings';
import { metaRouter } from './meta';
import { oauthRouter } from './oauth';
import { outlookRouter } from './outlook';
import { DEMO_ACCOUNT } from './settings';

const accountOf = ({ query }: Request) => accountNamed(String(query.account ?? DEMO_ACCOUNT));

async function makeHappen(request: Request): Promise<number | null> {
  const happening = HAPPENINGS[request.body.happening];
  if (!happening) throw new Error(`There is no happening called ${request.body.happening}`);
  return (await happening.run(accountOf(request), request.body)) ?? null;
}

const byHandRouter = Router()
  .get('/', (request, response) => response.send(byHandPage(accountOf(request))))
  .post('/', urlencoded(), async (request, response) => {
    const outcome = await makeHappen(request).then(
      status => (status ? `DealDori answered ${status}.` : 'Done.'),
      String,
    );
    response.send(byHandPage(accountOf(request), outcome));
  })
  .get('/sheets/:id', (request, response) => {
    const sheet = accountOf(request).spreadsheets.find(({ id }) => id === request.params.id);
    return sheet ? response.send(spreadsheetPage(sheet)) : response.sendStatus(404);
  });

const forTestsRouter = Router()
  .post('/happen', json(), async (request, response) => response.json(await makeHappen(request)))
  .get('/account', (request, response) => {
    const account = accountOf(request);
    response.json({ ...account, accessToken: account.newToken() });
  });

/** Google, Microsoft and Meta, and the means to make things happen at them. */
export const outsideRouter = Router()
  .use(googleRouter)
  .use('/oauth', oauthRouter)
  .use('/outlook', outlookRouter)
  .use('/meta', metaRouter)
  .use('/outside', byHandRouter, forTestsRouter);
