import { useTranslation } from 'react-i18next';
import { exportHistories } from '../../../domain/exporting/calls';
import { localTime } from '../../../domain/exporting/columns';
import type { HistoryEntry } from '../../../domain/leads/history';
import type { Task } from '../../../domain/model/task';
import { callServer } from '../../api/callServer';
import { useBackend } from '../../hooks/useBackend';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useNames } from '../../hooks/useNames';

const toTheMinute = (time: number) => localTime(time)?.slice(0, -3);
const joined = (parts: unknown[], separator = ' · ') => parts.filter(Boolean).join(separator);

/** Reads these leads' timelines and tasks from the server, and words each lead's as lines, oldest first. */
export function useHistoryTexts() {
  const { t } = useTranslation();
  const backend = useBackend();
  const names = useNames();
  const wordingOf = useEntryWording();

  function entryLine(entry: HistoryEntry) {
    const { leadId, at, byMemberId } = entry;
    const { title, text } = wordingOf(entry);
    const heading = joined([toTheMinute(at), byMemberId && names.member(byMemberId), title]);
    return { leadId, at, line: joined([heading, text], ': ') };
  }

  function taskLine({ leadId, dueAt, assigneeId, kind, done, title, place }: Task) {
    const state = t(done ? 'exporting.history.doneTask' : 'exporting.history.openTask');
    const heading = joined([toTheMinute(dueAt), names.member(assigneeId), state]);
    return {
      leadId,
      at: dueAt,
      line: `${heading}: ${joined([t(`tasks.kinds.${kind}`), title, place])}`,
    };
  }

  return async (leadIds: string[]): Promise<Map<string, string>> => {
    const { activities, stageChanges, tasks } = await callServer(backend, exportHistories, {
      leadIds,
    });
    const lines = [
      ...stageChanges.map(entryLine),
      ...activities.map(entryLine),
      ...tasks.map(taskLine),
    ];
    const texts = new Map<string, string>();
    for (const { leadId, line } of lines.sort((a, b) => a.at - b.at)) {
      if (leadId) texts.set(leadId, joined([texts.get(leadId), line], '\n'));
    }
    return texts;
  };
}
