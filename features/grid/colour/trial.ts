// The colours that are being tried on the Grid. None of it is stored until Keep.
import { create } from 'zustand';

import { describeError } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import type { Preset } from '@/lib/canvas/adjust';
import type { Batch, Treatment } from '@/lib/plan/recolouring';
import { currentPlan } from '@/lib/storage/planStore';

import type { Skipped } from './skipping';
import { copiedFrom, inPreset, matchedTo } from './treatments';

export type ColourTool = 'presets' | 'looks' | 'match' | 'copy' | 'reset';

export interface ColourTrial {
  tool?: ColourTool;
  batches: Batch[];
  /** The posts that will change, and those that can't. Both are empty until their files are found. */
  tried: ReadonlySet<string>;
  skipped: Skipped;
  /** What every tool but the presets chooses. `id` is that of the look, or of the post it follows. */
  base?: { tool: ColourTool; id?: string; treat: Treatment };
  /** Goes over the base. Null takes off the posts' own. */
  preset?: Preset | null;
  isComparing?: boolean;
  isKeeping?: boolean;
}

const NO_TRIAL: ColourTrial = { batches: [], tried: new Set(), skipped: new Map() };

export const useColourTrial = create(() => NO_TRIAL);

/** Reading photos takes a while, and only the latest choice may land. */
let choices = 0;

export function startTrial(tool: ColourTool | undefined) {
  choices++;
  useColourTrial.setState({ ...NO_TRIAL, tool }, true);
}

export const endTrial = () => startTrial(undefined);

export function tryBase(base: ColourTrial['base']) {
  choices++;
  useColourTrial.setState({ base, preset: undefined });
}

export const hasChoice = ({ base, preset }: ColourTrial) => !!base || preset !== undefined;

export const treatmentOf =
  ({ base, preset }: Pick<ColourTrial, 'base' | 'preset'>): Treatment =>
  (composition) => {
    const based = base?.treat(composition) ?? composition;
    return preset === undefined ? based : inPreset(preset)(based);
  };

/** A tap on a tile, which Match and Copy follow. */
export async function followPost(id: string) {
  const { tool, batches, base } = useColourTrial.getState();
  const model = currentPlan().post.get(id);
  const isFollowed = base?.tool === tool && base?.id === id;
  if (!model || isFollowed || (tool !== 'match' && tool !== 'copy')) return;
  const choice = ++choices;
  try {
    const treat = tool === 'copy' ? copiedFrom(model) : await matchedTo(model, batches.flat());
    if (choice === choices) tryBase({ tool, id, treat });
  } catch (error) {
    notify(describeError(error));
  }
}
