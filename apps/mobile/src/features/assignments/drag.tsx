import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGestureConfig, usePanGesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { Pill } from '../../ui/pill';

type Host = ComponentRef<typeof View>;
type Point = { absoluteX: number; absoluteY: number };
type Frame = { x: number; y: number; width: number; height: number };

/** Sideways only, so that an upright stroke still scrolls the list. */
const SIDEWAYS: [number, number] = [-10, 10];
/** The carried label floats clear of the thumb. */
const GHOST = { width: 200, lift: 56 };

function holds(frame: Frame | undefined, { absoluteX, absoluteY }: Point): boolean {
  if (!frame) return false;
  const [across, down] = [absoluteX - frame.x, absoluteY - frame.y];
  return across >= 0 && across <= frame.width && down >= 0 && down <= frame.height;
}

/** An area within which things are dragged onto named targets. */
export class DragArea {
  readonly state = createStore<{ label: string | null; over: string | null; left: number; top: number }>(
    () => ({
      label: null,
      over: null,
      left: 0,
      top: 0,
    }),
  );
  readonly #targets = new Map<string, Host | null>();
  readonly #frames = new Map<Host | null, Frame>();
  #area: Host | null = null;

  get isDragging(): boolean {
    return this.state.getState().label !== null;
  }

  setArea(view: Host | null): void {
    this.#area = view;
  }

  setTarget(name: string, view: Host | null): void {
    this.#targets.set(name, view);
  }

  /** Targets scroll, so where they are is measured afresh for each drag. */
  measure(): void {
    this.#frames.clear();
    for (const view of [this.#area, ...this.#targets.values()])
      view?.measureInWindow((x, y, width, height) => this.#frames.set(view, { x, y, width, height }));
  }

  move(label: string, point: Point): void {
    const { x = 0, y = 0 } = this.#frames.get(this.#area) ?? {};
    const [left, top] = [point.absoluteX - x - GHOST.width, point.absoluteY - y - GHOST.lift];
    this.state.setState({ label, over: this.#targetAt(point), left, top });
  }

  drop(point: Point): string | null {
    // A browser ends a mouse's drag with a click, which must still find the drag under way.
    setTimeout(() => this.state.setState({ label: null, over: null }));
    return this.#targetAt(point);
  }

  #targetAt(point: Point): string | null {
    // A target that has scrolled out of the area still has a frame.
    if (!holds(this.#frames.get(this.#area), point)) return null;
    return [...this.#targets].find(([, view]) => holds(this.#frames.get(view), point))?.[0] ?? null;
  }
}

export function useDragArea(): DragArea {
  return useState(() => new DragArea())[0];
}

interface DraggableProps {
  area: DragArea;
  label: string;
  onDrop: (target: string) => void;
  children: ReactElement;
}

export function Draggable({ area, label, onDrop, children }: DraggableProps): ReactNode {
  const latestProps = useRef({ label, onDrop });
  useLayoutEffect(() => {
    latestProps.current = { label, onDrop };
  });
  const config = useMemo(
    (): PanGestureConfig => ({
      runOnJS: true,
      activeOffsetX: SIDEWAYS,
      onBegin: () => area.measure(),
      onUpdate: (event) => area.move(latestProps.current.label, event),
      onDeactivate: (event) => {
        const target = area.drop(event);
        if (target !== null && !event.canceled) latestProps.current.onDrop(target);
      },
    }),
    [area],
  );
  const pan = usePanGesture(config);
  // On the web, Gesture Handler 3.3 resets `touchAction` each time it applies `config`, which blocks touch
  // scrolling. So `config` is memoised, and `touchAction` is set in the render after the mount.
  const touchAction = useDeferredValue<'none' | 'pan-y'>('pan-y', 'none');
  return (
    <GestureDetector gesture={pan} touchAction={touchAction}>
      {children}
    </GestureDetector>
  );
}

/** What is being carried. It goes last in the area. */
export function DragGhost({ area }: { area: DragArea }): ReactNode {
  const { label, left, top } = useStore(area.state);
  if (label === null) return null;
  return (
    <View aria-hidden style={[styles.ghost, { left, top }]}>
      <Pill solid label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: { position: 'absolute', width: GHOST.width, alignItems: 'flex-end', pointerEvents: 'none' },
});
