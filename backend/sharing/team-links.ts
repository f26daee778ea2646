import type { Query } from 'firebase-admin/firestore';
import { randomCode } from '@/backend/codes';
import type { CoachContext, PublicContext } from '@/backend/context';
import { deleteAll, readRecord } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import type { InputOf } from '@/types/callables';
import type { Season } from '@/types/records';
import { type TeamLink, teamLinkSchema } from '@/types/sharing';
import { isCode, TOKEN_LENGTH } from '@/utils/codes';
import { parseLive, recordPath } from '@/utils/edits/records';
import { hasSeasonEnded } from '@/utils/share/expiry';

export interface OpenTeamLink {
  readonly link: TeamLink;
  readonly season: Season;
}

const linksOf = ({ db, uid }: CoachContext, seasonId: string): Query =>
  db.collection('teamLinks').where('ownerId', '==', uid).where('seasonId', '==', seasonId);

export function createTeamLink(
  { seasonId, replace }: InputOf<'createTeamLink'>,
  context: CoachContext,
): Promise<TeamLink> {
  const { db, uid, clock } = context;
  return db.runTransaction(async (transaction) => {
    const season = parseLive(
      'seasons',
      (await transaction.get(db.doc(recordPath(uid, 'seasons', seasonId)))).data(),
    );
    if (!season) refuse('denied', "This season has been deleted, or it isn't yours to share.");
    if (hasSeasonEnded(season, clock()))
      refuse('ended', 'This season has ended. Move its end date to share it.');

    const { docs: earlier } = await transaction.get(linksOf(context, seasonId));
    if (earlier[0] && !replace) return teamLinkSchema.parse(earlier[0].data());

    const tokens = { token: randomCode(TOKEN_LENGTH), calendarToken: randomCode(TOKEN_LENGTH) };
    const link: TeamLink = { ...tokens, ownerId: uid, seasonId, createdAt: clock() };
    for (const { ref } of earlier) transaction.delete(ref);
    transaction.create(db.doc(`teamLinks/${link.token}`), link);
    return link;
  });
}

export async function revokeTeamLink(
  { seasonId }: InputOf<'revokeTeamLink'>,
  context: CoachContext,
): Promise<null> {
  await deleteAll(linksOf(context, seasonId));
  return null;
}

/** Undefined alike for a token that is unknown, revoked or past its season. */
export async function findTeamLink(
  { db, clock }: PublicContext,
  field: 'token' | 'calendarToken',
  token: string,
): Promise<OpenTeamLink | undefined> {
  if (!isCode(token, TOKEN_LENGTH)) return undefined;
  const [stored] = (await db.collection('teamLinks').where(field, '==', token).limit(1).get()).docs;
  if (!stored) return undefined;
  const link = teamLinkSchema.parse(stored.data());
  const season = await readRecord(db, link.ownerId, 'seasons', link.seasonId);
  return season && !hasSeasonEnded(season, clock()) ? { link, season } : undefined;
}

export async function openTeamLink(context: PublicContext, token: string): Promise<OpenTeamLink> {
  return (
    (await findTeamLink(context, 'token', token)) ?? refuse('ended', 'This team link is no longer shared.')
  );
}
