import { isTooManyToCarry, type PageCursor } from '../../domain/leads/carrying';
import { updatedBetween } from '../../domain/leads/recency';
import type { Lead } from '../../domain/model/lead';
import { MOST_LEADS_PER_PAGE } from '../../domain/ops/calls';
import { SECOND } from '../../domain/time';
import { withDeadline } from '../api/deadline';
import {
  countDeleted,
  countLeads,
  readLeadPage,
  sumRevisions,
  watchLatestLeads,
  type Span,
} from '../api/leads';
import type { Backend, Watch } from '../api/records';
import { selectTrueTime } from '../store/clock';
import { carries, limitExceeded } from '../store/feeds';
import { leadsReceived } from '../store/leads';
import type { AppStore } from '../store/rootReducer';
import { selectLead } from '../store/selectors/leads';
import { isEcho } from './lookalikes';
import { noticeDelay } from './noticeDelay';
import type { Scope } from './Scope';

/** A listener costs a phone milliseconds for each lead, so it reports only the latest few. */
const LATEST = 5;

/** After a flood of changes the listener rests, so that the commits of an import are read together. */
const REST = 2 * SECOND;

/** A write can land behind later ones, out of the listener's sight. A busy spell is checked for this long. */
const SETTLING = 30 * SECOND;
const CHECK_EVERY = 5 * SECOND;

/** Follows one owner's leads. A few changes come from a listener, and more than a few in pages. */
export class LeadFollower {
  /** Every change from before this time has been heard, or is being read. */
  private heardUntil = 0;
  private unread?: Span;
  private unchecked?: { from: number; checksLeft: number };
  /** Copies that would change nothing on screen. They join the store with the next one that does. */
  private readonly echoes = new Map<string, Lead>();
  private lastJob = Promise.resolve();

  constructor(
    private readonly scope: Scope,
    private readonly store: AppStore,
    private readonly backend: Backend,
    private readonly owner: string,
  ) {}

  /** Resolves once the phone has every change since `from`. It then follows until the scope closes. */
  async listen(from: number): Promise<void> {
    this.heardUntil = from;
    const watch = watchLatestLeads(this.backend, this.owner, from, LATEST);
    await noticeDelay(this.scope, this.store, withDeadline(this.listenTo(watch)));
    this.keepEchoes();
    await this.lastJob;
  }

  /** Reads a span again, unless the server's totals show that the phone missed nothing in it. */
  async check(span: Span): Promise<void> {
    const { backend, owner, store } = this;
    const [revisions, deleted] = await Promise.all([
      sumRevisions(backend, owner, span),
      countDeleted(backend, owner, span),
    ]);
    // A deleted lead is in neither sum, so only a count of all the leads shows that its deletion was missed.
    const live = deleted > 0 ? await countLeads(backend, owner) : null;

    this.keepEchoes();
    const isWhole =
      this.heldIn(span).reduce((sum, lead) => sum + lead.revision, 0) === revisions &&
      (live === null || live === this.ofOwner(store.getState().leads.newestFirst).length);
    if (!isWhole) await this.read(span);
  }

  /** Newest first. */
  heldIn({ from, until }: Span): Lead[] {
    return this.ofOwner(updatedBetween(this.store.getState().leads.newestFirst, from, until));
  }

  private ofOwner(leads: readonly Lead[]): Lead[] {
    const owners = [this.owner];
    return leads.filter(lead => carries(owners, lead.ownerId));
  }

  private listenTo(watch: Watch<Lead[]>): Promise<void> {
    const listening = this.scope.inner();
    return listening.firstOf(watch, latest => {
      this.keepUnlessEchoes(latest);
      if (!this.lookBehind(latest).isFlood) return;
      listening.close();
      this.scope.after(REST, () => this.listenTo(watch));
    });
  }

  private keepUnlessEchoes(latest: Lead[]) {
    const state = this.store.getState();
    for (const lead of latest) this.echoes.set(lead.id, lead);
    const hasLeft = (lead: Lead) => lead.revision === state.leads.departed[lead.id];
    const isKnown = (lead: Lead) =>
      lead.deletedAt === null ? isEcho(lead, selectLead(state, lead.id)) : hasLeft(lead);
    if (!latest.every(isKnown)) this.keepEchoes();
  }

  /** Sees to the changes that the listener may have had no room for. */
  private lookBehind(latest: Lead[]) {
    const { heardUntil } = this;
    this.heardUntil = Math.max(heardUntil, ...latest.map(lead => lead.updatedAt + 1));
    const oldestAt = latest[LATEST - 1]?.updatedAt;
    if (oldestAt === undefined) return { isFlood: false };

    const hasGap = oldestAt >= heardUntil;
    if (hasGap) this.readSoon({ from: heardUntil, until: oldestAt + 1 });
    const isBusy = oldestAt > selectTrueTime(this.store.getState()) - SETTLING;
    if (hasGap || isBusy)
      this.checkLater(Math.min(heardUntil, oldestAt), isBusy ? SETTLING / CHECK_EVERY : 1);
    return { isFlood: hasGap && isBusy };
  }

  private readSoon({ from, until }: Span) {
    this.unread = { from: this.unread?.from ?? from, until };
    this.inTurn(async () => {
      const { unread } = this;
      this.unread = undefined;
      if (unread) await this.read(unread);
    });
  }

  private checkLater(since: number, checksLeft: number) {
    const { unchecked } = this;
    this.unchecked = {
      from: Math.min(since - SETTLING, unchecked?.from ?? Infinity),
      checksLeft: Math.max(checksLeft, unchecked?.checksLeft ?? 0),
    };
    if (!unchecked) this.scope.after(CHECK_EVERY, () => this.inTurn(() => this.checkNow()));
  }

  private async checkNow() {
    const { unchecked, unread } = this;
    if (!unchecked) return;
    const until = unread?.from ?? this.heardUntil;
    const checksLeft = unchecked.checksLeft - (unread ? 0 : 1);
    this.unchecked = undefined;
    if (checksLeft > 0) this.checkLater(until, checksLeft);
    await this.check({ from: unchecked.from, until });
  }

  /** One at a time, or a check would find fault with a span that is still being read. */
  private inTurn(job: () => Promise<void>) {
    this.lastJob = this.lastJob
      .then(() => (this.scope.isOpen() ? job() : undefined))
      .catch(this.scope.fail);
  }

  private async read(span: Span) {
    const { backend, owner } = this;
    let after: PageCursor | null = null;
    do {
      const page = await readLeadPage(backend, { owner, span, after, size: MOST_LEADS_PER_PAGE });
      this.keep(page.leads);
      after = page.next;
    } while (after && this.scope.isOpen());
  }

  private keepEchoes() {
    const leads = [...this.echoes.values()];
    this.echoes.clear();
    this.keep(leads);
  }

  private keep(received: Lead[]) {
    const { dispatch, getState } = this.store;
    if (received.length === 0 || !this.scope.isOpen()) return;
    dispatch(leadsReceived(received));
    const { feeds, leads } = getState();
    if (isTooManyToCarry(feeds.owners, leads.newestFirst.length)) dispatch(limitExceeded());
  }
}
