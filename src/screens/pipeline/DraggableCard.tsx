import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { DealCard, type DealCardProps } from './DealCard';
import type { Drag } from './useBoardDrag';

/** A finger that moves sooner than this is scrolling. */
const HOLD_MS = 400;

export const DraggableCard = memo(function DraggableCardView({
  drag,
  ...card
}: DealCardProps & { drag: Drag }) {
  const { lead, isLifted } = card;
  const { finger, grip, drop, cancel } = drag;
  const lift = () => drag.lift(lead);

  // A lead that leaves its column in mid-drag takes the gesture with it.
  useEffect(() => (isLifted ? cancel : undefined), [isLifted, cancel]);

  const pan = usePanGesture({
    testID: `drag-${lead.id}`,
    activateAfterLongPress: HOLD_MS,
    onActivate: ({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      grip.set({ x, y });
      finger.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(lift);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      finger.set({ x: absoluteX, y: absoluteY });
    },
    onDeactivate: ({ absoluteX, canceled }) => {
      'worklet';
      if (canceled) scheduleOnRN(cancel);
      else scheduleOnRN(drop, absoluteX);
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="manipulation">
      <View collapsable={false}>
        <DealCard {...card} />
      </View>
    </GestureDetector>
  );
});
