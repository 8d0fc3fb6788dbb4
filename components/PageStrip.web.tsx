// The browser's own snap scrolling serves touch and trackpads. The mouse and keys are added here.
import { type CSSProperties, type KeyboardEvent, type PointerEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { PageStripProps } from './pageStripProps';

const SNAP = 'x mandatory';
const TURNING_DRAG = 40;

type Pointer = PointerEvent<HTMLDivElement>;

export function PageStrip({ label, page, onPageChange, children }: PageStripProps) {
  const behavior = useReducedMotion() ? 'instant' : 'smooth';
  const drag = useRef<{ x: number; page: number }>(null);

  const turnTo = (strip: HTMLElement, target: number) =>
    strip.scrollTo({ left: target * strip.clientWidth, behavior });

  function notePlace(strip: HTMLElement) {
    if (strip.clientWidth === 0) return;
    const nearest = Math.round(strip.scrollLeft / strip.clientWidth);
    onPageChange(nearest);
    const hasLanded = Math.abs(strip.scrollLeft - nearest * strip.clientWidth) < 1;
    if (hasLanded && !drag.current) strip.style.scrollSnapType = SNAP;
  }

  function grab({ currentTarget: strip, pointerType, pointerId, button, clientX }: Pointer) {
    strip.style.scrollSnapType = SNAP;
    if (pointerType !== 'mouse' || button !== 0) return;
    drag.current = { x: clientX, page };
    strip.setPointerCapture(pointerId);
  }

  function follow({ currentTarget: strip, clientX }: Pointer) {
    if (!drag.current) return;
    strip.style.scrollSnapType = 'none';
    strip.scrollLeft = drag.current.page * strip.clientWidth + drag.current.x - clientX;
  }

  function release({ currentTarget: strip, clientX }: Pointer) {
    if (!drag.current) return;
    const pulled = drag.current.x - clientX;
    turnTo(strip, drag.current.page + (Math.abs(pulled) > TURNING_DRAG ? Math.sign(pulled) : 0));
    drag.current = null;
  }

  function turnByKey(event: KeyboardEvent<HTMLDivElement>) {
    const targets: Record<string, number | undefined> = {
      ArrowLeft: page - 1,
      ArrowRight: page + 1,
      Home: 0,
      End: children.length - 1,
    };
    const target = targets[event.key];
    if (target === undefined) return;
    event.preventDefault();
    turnTo(event.currentTarget, target);
  }

  return (
    <div
      role="group"
      aria-roledescription="carousel"
      aria-label={label}
      data-testid="slide-pager"
      tabIndex={0}
      style={stripStyle}
      onScroll={(event) => notePlace(event.currentTarget)}
      onPointerDown={grab}
      onPointerMove={follow}
      onLostPointerCapture={release}
      onDragStart={(event) => event.preventDefault()}
      onKeyDown={turnByKey}
    >
      {children.map((child) => (
        <div key={child.key} style={pageStyle}>
          {child}
        </div>
      ))}
    </div>
  );
}

const stripStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: SNAP,
  scrollbarWidth: 'none',
  userSelect: 'none',
};

const pageStyle: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  overflow: 'hidden',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};
