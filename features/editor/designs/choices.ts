// What can arrange a carousel: the profile's own templates, the newest first, and then the designs.
import dayjs from 'dayjs';

import type { Composition, Ratio } from '@/lib/canvas/composition';
import { DESIGN_NAMES, type DesignName, DESIGNS } from '@/lib/canvas/designs';
import { arranged } from '@/lib/canvas/designs/arrange';
import { refilled, slotCountOf } from '@/lib/canvas/designs/template';
import { readComposition } from '@/lib/canvas/layouts';
import type { Template } from '@/lib/plan/records';
import { sightOf } from '@/lib/render/sights';

export interface Choice {
  name: string;
  label: string;
  /** A template brings its own. */
  ratio?: Ratio;
  arrange: (before: Composition, seed: number) => Composition;
}

const takeOf = <Name>(name: Name, seed: number) => ({
  name,
  seed,
  sights: sightOf,
  title: dayjs().format('MMMM YYYY'),
});

export const designChoice = (name: DesignName): Choice => ({
  name,
  label: DESIGNS[name].label,
  arrange: (before, seed) => arranged(before, takeOf(name, seed)),
});

/** None for a template that a newer release made. */
function templateChoice({ id: name, name: label, composition }: Template): Choice[] {
  const template = readComposition(composition);
  if (!template || slotCountOf(template) === 0) return [];
  const arrange: Choice['arrange'] = (before, seed) =>
    refilled(before, template, takeOf(name, seed));
  return [{ name, label, ratio: template.ratio, arrange }];
}

export const choicesFor = (templates: Template[]) => [
  ...templates.flatMap(templateChoice).reverse(),
  ...DESIGN_NAMES.map(designChoice),
];
