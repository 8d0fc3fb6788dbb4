import { hideToast, notify } from '@/components/Toast';
import type { Change, Plan } from '@/lib/plan/plan';
import { onProfileSwitch } from '@/lib/storage/activeProfile';
import { commit, usePlanStore } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';

const latestStep = () => usePlanStore.getState().past.at(-1);

/** Makes an edit, and offers to undo it for as long as it is the latest. */
export function commitWithUndo(label: string, message: string, edit: (plan: Plan) => Change[]) {
  const before = latestStep();
  const saved = commit(label, edit);
  const step = latestStep();
  if (step === before) return saved;
  notify(message, { label: 'Undo', onPress: undo });
  function withdraw() {
    for (const stop of stops) stop();
    hideToast();
  }
  const stops = [
    usePlanStore.subscribe(() => latestStep() !== step && withdraw()),
    onProfileSwitch(withdraw),
  ];
  return saved;
}
