import { createTeam, services } from './server';
import stored from '../fixtures/team-format-1.json';

/**
 * A team as release 1.0 stored it, in Firestore and on the Agent's phone. The fixture
 * was written by that release, and has `<agent>` and the like in place of ids.
 */
export async function createFormatOneTeam() {
  const team = await createTeam();
  const text = JSON.stringify(stored).replace(
    /<(workspace|admin|manager|agent|otherAgent)>/g,
    (_, name) => (name === 'workspace' ? team.data : team[name]).id,
  );
  const { firestore, phone } = JSON.parse(text, (_, value) =>
    value?.timestamp ? new Date(value.timestamp) : value,
  );

  const batch = services.db.batch();
  for (const [path, document] of Object.entries(firestore))
    batch.set(services.db.doc(path), document);
  await batch.commit();

  const values = Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]);
  return { ...team, agentsStorage: new Map(values) };
}
