import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Lead } from '../../../domain/model/lead';
import type { Stage } from '../../../domain/model/workspace';
import { COLUMN_PITCH, columnAt, edgeSpeed, reachableOffset } from './boardGeometry';

interface Point {
  x: number;
  y: number;
}

/** What a card's gesture tells the board. */
export interface Drag {
  /** Where the finger is on the screen. */
  finger: SharedValue<Point>;
  /** Where on the card the finger took hold. */
  grip: SharedValue<Point>;
  lift(lead: Lead): void;
  drop(fingerX: number): void;
  cancel(): void;
}

/** A card's journey across the board. It is followed on the UI thread: React hears only of its start and end. */
export function useBoardDrag(stages: Stage[], onDrop: (lead: Lead, stageId: string) => void) {
  const columnCount = stages.length;
  const boardRef = useRef<View>(null);
  const scrollerRef = useAnimatedRef<Animated.ScrollView>();
  const frame = useSharedValue({ x: 0, y: 0, width: useWindowDimensions().width });
  const offset = useSharedValue(0);
  const finger = useSharedValue({ x: 0, y: 0 });
  const grip = useSharedValue({ x: 0, y: 0 });
  const [lifted, setLifted] = useState<Lead | null>(null);
  // On a busy phone a drop can come before the render that follows its lift.
  const liftedNow = useRef<Lead>(null);

  const drag = useMemo((): Drag => {
    function hold(lead: Lead | null) {
      liftedNow.current = lead;
      setLifted(lead);
    }
    return {
      finger,
      grip,
      lift(lead) {
        boardRef.current?.measure((_x, _y, width, _height, x, y) => frame.set({ x, y, width }));
        hold(lead);
      },
      drop(fingerX) {
        const index = columnAt(fingerX - frame.get().x + offset.get(), stages.length);
        const stage = stages[index];
        if (!liftedNow.current || !stage) return;
        scrollerRef.current?.scrollTo({ x: index * COLUMN_PITCH });
        onDrop(liftedNow.current, stage.id);
        hold(null);
      },
      cancel: () => hold(null),
    };
  }, [finger, grip, frame, offset, scrollerRef, stages, onDrop]);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, width } = frame.get();
    const step = edgeSpeed(finger.get().x - x, width) * (timeSincePreviousFrame ?? 0);
    if (step === 0) return;
    offset.set(reachableOffset(offset.get() + step, columnCount, width));
    scrollTo(scrollerRef, offset.get(), 0, false);
  }, false);
  useEffect(() => edgeScroll.setActive(lifted !== null), [edgeScroll, lifted]);

  const onScroll = useAnimatedScrollHandler(event => offset.set(event.contentOffset.x));

  const liftedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - grip.get().x - frame.get().x },
      { translateY: finger.get().y - grip.get().y - frame.get().y },
      { rotate: '2deg' },
    ],
  }));

  const targetStyle = useAnimatedStyle(() => {
    const index = columnAt(finger.get().x - frame.get().x + offset.get(), columnCount);
    return { transform: [{ translateX: index * COLUMN_PITCH }] };
  });

  return { drag, lifted, boardRef, scrollerRef, onScroll, liftedStyle, targetStyle };
}
