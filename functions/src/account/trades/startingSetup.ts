import type { Trade } from '../../../../domain/account/calls';
import { FALLBACK_SOURCE } from '../../../../domain/leadFields/schema';
import type { Language } from '../../../../domain/model/member';
import type { Stage, Workspace } from '../../../../domain/model/workspace';
import { b2b } from './b2b';
import { insurance } from './insurance';
import { marketing } from './marketing';
import { none } from './none';
import type { Preset, Words } from './Preset';
import { property } from './property';

const PRESETS: Record<Trade, Preset> = { property, insurance, marketing, b2b, none };

type Setup = Pick<Workspace, 'sources' | 'customFields' | 'lostReasons' | 'quickMessages'> & {
  stages: Stage[];
};

export function startingSetup(trade: Trade, language: Language): Setup {
  const { stages, sources, fields, lostReasons, messages } = PRESETS[trade];
  function say(words: Words): string {
    if (typeof words === 'string') return words;
    const [en, hi] = words;
    return { en, hi }[language];
  }

  return {
    stages: stages.map(({ id, name, kind = 'open' }, order) => ({
      id,
      name: say(name),
      kind,
      order,
    })),
    sources: [...sources.map(say), FALLBACK_SOURCE],
    customFields: fields.map(({ id, label, type, choices = [], reminder = null }) => ({
      id,
      label: say(label),
      type,
      choices: choices.map(say),
      reminder,
      removed: false,
    })),
    lostReasons: lostReasons.map(say),
    quickMessages: messages.map(({ id, name, body }) => ({
      id,
      name: say(name),
      channel: 'whatsapp',
      subject: null,
      body: say(body),
    })),
  };
}
