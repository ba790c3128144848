import type { Sequence } from '../../../domain/sequences/sequence';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { SequenceFormScreen } from './SequenceFormScreen';
import { SequencesScreen } from './SequencesScreen';

export type SequencesRoutes = {
  Sequences: undefined;
  SequenceForm: { sequence?: Sequence };
};

export const sequencesScreens: ScreensOf<SequencesRoutes> = {
  Sequences: SequencesScreen,
  SequenceForm: SequenceFormScreen,
};
