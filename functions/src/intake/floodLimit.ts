import type { Query } from 'firebase-admin/firestore';
import { MINUTE } from '../../../domain/time';
import { keyedHash } from '../core/ids';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

export const FLOOD_WINDOW = 10 * MINUTE;

/** Posts in one window. A mobile network or a website's server puts many people behind one sender. */
export const FLOOD_LIMITS = { sender: 600, workspace: 3000 };

interface Post {
  id: string;
  /** A keyed hash, so that no IP address is stored. */
  sender: string;
  /** The end of the post's window. A TTL policy clears it away. */
  expiresAt: number;
}

/**
 * Counts a public post, or says false if it is over a limit. Each post is a
 * document of its own, so a burst shares no counter to contend for. Posts that
 * arrive together can therefore overshoot a limit by their number.
 */
export async function admitPost(
  { clock, settings }: Services,
  data: WorkspaceData,
  senderAddress: string,
  limits = FLOOD_LIMITS,
): Promise<boolean> {
  const posts = recordsIn<Post>(data.workspace, 'recentPosts');
  const sender = keyedHash(settings.signingKey, 'sender', senderAddress);
  const expiresAt = (Math.floor(clock() / FLOOD_WINDOW) + 1) * FLOOD_WINDOW;

  const inWindow = posts.where('expiresAt', '==', new Date(expiresAt));
  const [fromAll, fromSender] = await Promise.all([
    countOf(inWindow),
    countOf(inWindow.where('sender', '==', sender)),
  ]);
  if (fromAll >= limits.workspace || fromSender >= limits.sender) return false;

  const post = posts.doc();
  await post.create({ id: post.id, sender, expiresAt });
  return true;
}

async function countOf(query: Query<Post>): Promise<number> {
  return (await query.count().get()).data().count;
}
