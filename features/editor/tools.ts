// The editor's tools, in the order of their strip.
import { union, without } from 'es-toolkit';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/Icon';

import { DesignPanel } from './designs/DesignPanel';
import type { Editing } from './editing';
import { LooksPanel } from './looks/LooksPanel';
import { AdjustPanel } from './panels/AdjustPanel';
import { BackgroundPanel } from './panels/BackgroundPanel';
import { BorderPanel } from './panels/BorderPanel';
import { FramePanel } from './panels/FramePanel';
import { LayersPanel } from './panels/LayersPanel';
import { LayoutPanel } from './panels/LayoutPanel';
import { PhotoPanel } from './panels/PhotoPanel';
import { PlacePanel } from './panels/PlacePanel';
import { RowsPanel } from './panels/RowsPanel';
import { StylePanel } from './panels/StylePanel';
import { TextPanel } from './panels/TextPanel';
import type { ToolName } from './selection';
import { SlidesPanel } from './slides/SlidesPanel';

export interface Tool {
  name: ToolName;
  label: string;
  icon: IconName;
  Panel: ComponentType;
}

const tool = (name: ToolName, label: string, icon: IconName, Panel: ComponentType): Tool => ({
  name,
  label,
  icon,
  Panel,
});

const design = tool('design', 'Design', 'sparkles-outline', DesignPanel);
const slides = tool('slides', 'Slides', 'albums-outline', SlidesPanel);
const layout = tool('layout', 'Layout', 'grid-outline', LayoutPanel);
const border = tool('border', 'Border', 'square-outline', BorderPanel);
const rows = tool('rows', 'Rows', 'apps-outline', RowsPanel);
const layers = tool('layers', 'Layers', 'layers-outline', LayersPanel);
const place = tool('place', 'Place', 'move-outline', PlacePanel);
const style = tool('style', 'Style', 'shapes-outline', StylePanel);
const photo = tool('photo', 'Photo', 'crop-outline', PhotoPanel);
const adjust = tool('adjust', 'Adjust', 'options-outline', AdjustPanel);
const frame = tool('frame', 'Frame', 'tablet-portrait-outline', FramePanel);
const text = tool('text', 'Text', 'text-outline', TextPanel);
const background = tool('background', 'Background', 'color-fill-outline', BackgroundPanel);
const looks = tool('looks', 'Looks', 'bookmark-outline', LooksPanel);

export function toolsFor({ family, composition, layer, cell }: Editing): Tool[] {
  const forLayer = [...(layer ? [place, style] : []), ...(cell ? [photo, adjust] : [])];
  const own = {
    photo: [photo, adjust, frame, text, slides, looks, layout],
    slice: [slides, photo, adjust, text, frame, looks, layout],
    grid: [layout, border, photo, adjust, text, frame, slides, looks],
    free: [design, layers, ...forLayer, text, background, slides, layout],
    banner: [rows, photo, adjust, text, frame, looks],
    words: [text, background, slides, looks],
  }[family];
  // What came along from another layout can still be changed, or taken away.
  const { gradient, photo: backdrop } = composition.background;
  const tools = union(own, [
    ...(layer?.kind === 'shape' ? [place, style] : []),
    ...(gradient || backdrop ? [background] : []),
  ]);
  return composition.ratio === '9:16' ? without(tools, slides, layout) : tools;
}

/** When a layer goes and takes its tools with it, the list of layers opens. */
export const openToolOf = (tools: Tool[], wanted: ToolName) =>
  tools.find(({ name }) => name === wanted) ?? (tools.includes(layers) ? layers : tools[0]);
