import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { COLUMN_PITCH } from '../../src/screens/pipeline/boardGeometry';
import { openApp, openTab, tap } from './app';

export async function openBoard(member) {
  const phone = await openApp(member);
  await openTab('Pipeline');
  await screen.findByLabelText(/^Contact: /);
  return phone;
}

/** Opens the app on Kiran Rao's screen. */
export async function openLead(member) {
  const phone = await openBoard(member);
  await tap(/^Kiran Rao/);
  await screen.findByRole('tab', { name: 'Timeline' });
  return phone;
}

/** Waits until the app has opened another with this link, and no other. */
export function expectOpened(phone, link) {
  return waitFor(() => expect(phone.openedLinks).toEqual([link]));
}

/** Lifts a card and drops it on a column. The hold that comes first is tested in Chromium. */
export async function dragCard(lead, stageId) {
  const over = id => {
    const index = STARTING_STAGES.findIndex(stage => stage.id === id);
    return { x: 100, y: 30, absoluteX: (index + 0.5) * COLUMN_PITCH, absoluteY: 200 };
  };
  const gesture = createGestureController(`drag-${lead.id}`);
  await act(async () => {
    gesture.begin(over(lead.stageId));
    gesture.activate(over(lead.stageId));
    gesture.update(over(stageId));
    gesture.end(over(stageId));
  });
}
