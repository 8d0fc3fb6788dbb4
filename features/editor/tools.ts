// The editor's tools.
import { union, without } from 'es-toolkit';

import { DesignPanel } from './designs/DesignPanel';
import type { Editing } from './editing';
import { AdjustPanel } from './panels/AdjustPanel';
import { BackgroundPanel } from './panels/BackgroundPanel';
import { BorderPanel } from './panels/BorderPanel';
import { FramePanel } from './panels/FramePanel';
import { LayersPanel } from './panels/LayersPanel';
import { LayoutPanel } from './panels/LayoutPanel';
import { LooksPanel } from './panels/LooksPanel';
import { PhotoPanel } from './panels/PhotoPanel';
import { PlacePanel } from './panels/PlacePanel';
import { RowsPanel } from './panels/RowsPanel';
import { StylePanel } from './panels/StylePanel';
import { TextPanel } from './panels/TextPanel';
import { SlidesPanel } from './slides/SlidesPanel';

export const TOOLS = {
  design: { icon: 'sparkles-outline', Panel: DesignPanel },
  slides: { icon: 'albums-outline', Panel: SlidesPanel },
  layout: { icon: 'grid-outline', Panel: LayoutPanel },
  border: { icon: 'square-outline', Panel: BorderPanel },
  rows: { icon: 'apps-outline', Panel: RowsPanel },
  layers: { icon: 'layers-outline', Panel: LayersPanel },
  place: { icon: 'move-outline', Panel: PlacePanel },
  style: { icon: 'shapes-outline', Panel: StylePanel },
  photo: { icon: 'crop-outline', Panel: PhotoPanel },
  adjust: { icon: 'options-outline', Panel: AdjustPanel },
  frame: { icon: 'tablet-portrait-outline', Panel: FramePanel },
  text: { icon: 'text-outline', Panel: TextPanel },
  background: { icon: 'color-fill-outline', Panel: BackgroundPanel },
  looks: { icon: 'bookmark-outline', Panel: LooksPanel },
} as const;

export type ToolName = keyof typeof TOOLS;

/** In the order of their strip. */
export function toolsFor({ family, composition, layer, cell }: Editing): ToolName[] {
  const forLayer: ToolName[] = layer ? ['place', 'style'] : [];
  const forPhoto: ToolName[] = cell ? ['photo', 'adjust'] : [];
  const own: Record<typeof family, ToolName[]> = {
    photo: ['photo', 'adjust', 'frame', 'text', 'slides', 'looks', 'layout'],
    slice: ['slides', 'photo', 'adjust', 'text', 'frame', 'looks', 'layout'],
    grid: ['layout', 'border', 'photo', 'adjust', 'text', 'frame', 'slides', 'looks'],
    free: ['design', 'layers', ...forLayer, ...forPhoto, 'text', 'background', 'slides', 'layout'],
    banner: ['rows', 'photo', 'adjust', 'text', 'frame', 'looks'],
    words: ['text', 'background', 'slides', 'looks'],
  };
  // What came along from another layout can still be changed, or taken away.
  const tools = union(own[family], layer?.kind === 'shape' ? forLayer : []);
  const { gradient, photo } = composition.background;
  if ((gradient || photo) && !tools.includes('background')) tools.push('background');
  return composition.ratio === '9:16' ? without(tools, 'slides', 'layout') : tools;
}

/** When a layer goes and takes its tools with it, the list of layers opens. */
export const openToolOf = (tools: ToolName[], wanted: ToolName) =>
  [wanted, 'layers' as const, ...tools].find((name) => tools.includes(name)) ?? wanted;
