import { router } from 'expo-router';

import type { EditorRoute } from '@/features/editor/storedDrafts';
import type { Composition } from '@/lib/canvas/composition';
import type { Post } from '@/lib/plan/records';

/** Every type of post, by the route of its editor. */
export const EDITORS = {
  '/crop': { type: 'Single photo', verb: 'Crop', icon: 'image-outline' },
  '/carousel': { type: 'Multi-photo carousel', verb: 'Edit', icon: 'albums-outline' },
  '/slicer': { type: 'Sliced panorama', verb: 'Re-slice', icon: 'cut-outline' },
  '/grid-post': { type: 'Grid post', verb: 'Edit', icon: 'grid-outline' },
  '/frame': { type: 'Frame and text', verb: 'Edit', icon: 'tablet-portrait-outline' },
} as const;

export function editorOfPart(composition: Composition) {
  if ('cells' in composition) return '/grid-post';
  return ({ photo: '/crop', slice: '/slicer', frame: '/frame' } as const)[composition.layout];
}

export const editorOf = ({ parts }: Post): EditorRoute =>
  parts.length > 1 ? '/carousel' : editorOfPart(parts[0].composition);

export const openInEditor = (pathname: EditorRoute, post: Post) =>
  router.navigate({ pathname, params: { post: post.id } });
