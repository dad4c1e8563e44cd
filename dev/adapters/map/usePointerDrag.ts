import { useRef, useState, type DOMAttributes, type MouseEvent, type PointerEvent } from 'react';

import type { Offset } from './viewport';

interface PointerDragOptions {
  onDragEnd: (translation: Offset) => void;
  onClick: (event: MouseEvent<HTMLElement>) => void;
}

interface PointerDrag {
  translation: Offset;
  handlers: DOMAttributes<HTMLElement>;
}

const NO_TRANSLATION = { x: 0, y: 0 };
const DRAG_THRESHOLD_PIXELS = 4;

/** Distinguishes a drag from a click on an element, and keeps both from its ancestors. */
export function usePointerDrag({ onDragEnd, onClick }: PointerDragOptions): PointerDrag {
  const [translation, setTranslation] = useState(NO_TRANSLATION);
  const originRef = useRef<Offset | null>(null);
  const hasDraggedRef = useRef(false);

  function measureDrag({ clientX, clientY }: PointerEvent): Offset | null {
    if (!originRef.current) return null;
    const offset = { x: clientX - originRef.current.x, y: clientY - originRef.current.y };
    hasDraggedRef.current ||= Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD_PIXELS;
    return hasDraggedRef.current ? offset : null;
  }

  return {
    translation,
    handlers: {
      onPointerDown(event) {
        event.stopPropagation();
        event.currentTarget.setPointerCapture(event.pointerId);
        originRef.current = { x: event.clientX, y: event.clientY };
        hasDraggedRef.current = false;
      },
      onPointerMove: (event) => setTranslation(measureDrag(event) ?? NO_TRANSLATION),
      onPointerUp(event) {
        const offset = measureDrag(event);
        originRef.current = null;
        setTranslation(NO_TRANSLATION);
        if (offset) onDragEnd(offset);
      },
      onClick(event) {
        event.stopPropagation();
        if (!hasDraggedRef.current) onClick(event);
        hasDraggedRef.current = false;
      },
    },
  };
}
