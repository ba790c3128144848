import { json, Router } from 'express';
import type { Push } from '../../domain/alerts/PushGateway';
import { FakePushGateway } from '../FakePushGateway';

export function createPushStandIn(log: (line: string) => void) {
  const gateway = new FakePushGateway();
  gateway.onReceive(push => log(`Push: ${push.title}`));
  const router = Router()
    .post('/', json(), async (request, response) => {
      const { memberId, title, body, data }: Push = request.body;
      await gateway.send(memberId, title, body, data);
      response.json(null);
    })
    .get('/', (request, response) => {
      response.json(gateway.sent.filter(push => push.memberId === request.query.memberId));
    });
  return { router, received: gateway.sent };
}
