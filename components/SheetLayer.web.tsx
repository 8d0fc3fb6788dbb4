import { type KeyboardEvent, type PropsWithChildren, useEffect, useRef } from 'react';

const CONTROLS = 'input, textarea, button:enabled, [tabindex="0"]';

/** Holds a sheet, keeps the keyboard's focus inside it, and hands the focus back afterwards. */
export function SheetLayer({ children }: PropsWithChildren) {
  const layer = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const opener = document.activeElement;
    // Hidden overflow still scrolls to a field that is focused while the sheet is sliding in.
    for (const child of layer.current?.querySelectorAll<HTMLElement>(':scope > *') ?? []) {
      child.style.overflow = 'clip';
    }
    layer.current?.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) {
        opener.focus({ preventScroll: true });
      }
    };
  }, []);

  function wrapTab(event: KeyboardEvent<HTMLDivElement>) {
    if (event.key !== 'Tab') return;
    const controls = [...event.currentTarget.querySelectorAll<HTMLElement>(CONTROLS)];
    if (event.shiftKey) controls.reverse();
    if (event.target !== controls.at(-1) && event.target !== event.currentTarget) return;
    event.preventDefault();
    controls[0]?.focus();
  }

  return (
    <div
      ref={layer}
      tabIndex={-1}
      onKeyDownCapture={wrapTab}
      style={{ position: 'absolute', inset: 0, outline: 'none' }}
    >
      {children}
    </div>
  );
}
