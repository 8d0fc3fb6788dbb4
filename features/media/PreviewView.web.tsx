import { transfer } from 'comlink';
import { useEffect, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import { showError } from '@/components/dialogs';
import type { PreviewOrder } from '@/lib/render/browser/servePreview';
import { painterWorker } from '@/lib/render/painter.web';

import type { PreviewViewProps } from './PreviewView';

/** The painter's worker draws straight onto the canvas, so a frame costs the page one message. */
export function PreviewView({ onReady, motion }: PreviewViewProps) {
  const holder = useRef<HTMLDivElement>(null);
  const port = useRef<MessagePort>(undefined);

  useAnimatedReaction(
    () => motion?.get(),
    (now) => now && port.current?.postMessage(now),
    [motion],
  );

  useEffect(() => {
    // A canvas can be handed over only once, so each run of this effect has its own.
    const canvas = Object.assign(document.createElement('canvas'), { ariaBusy: 'true' });
    canvas.dataset.testid = 'picture-canvas';
    Object.assign(canvas.style, FILL, { display: 'block' });
    holder.current?.append(canvas);

    const screen = canvas.transferControlToOffscreen();
    const { port1: here, port2: there } = new MessageChannel();
    const send = (order: PreviewOrder) => here.postMessage(order);
    port.current = here;
    if (motion) send(motion.get());
    here.onmessage = ({ data: isComplete }) => (canvas.ariaBusy = String(!isComplete));
    painterWorker()
      .then(({ remote }) =>
        remote.servePreview(transfer(screen, [screen]), transfer(there, [there])),
      )
      .catch(showError);
    // A slider may step several times in a frame, and only its last step is worth sending.
    let frame = 0;
    function show(shot: PreviewOrder) {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => send(shot));
    }
    onReady({ show, retry: () => send('retry') });
    return () => {
      cancelAnimationFrame(frame);
      send('close');
      here.onmessage = null;
      canvas.remove();
    };
  }, [onReady, motion]);

  return <div ref={holder} style={FILL} />;
}

const FILL = { width: '100%', height: '100%' };
