// How a carousel's editor opens another on one of its slides, and waits for what that one saves.
import { type Href, router } from 'expo-router';

import { newId } from '@/lib/device/crypto';
import type { Part, Ratio } from '@/lib/canvas/composition';

import type { DraftHome, EditorRoute } from './storedDrafts';

export interface SlideSource {
  /** Absent for a new slide. */
  part?: Part;
  ratio: Ratio;
  mostSlides: number;
}

interface SlideRequest extends SlideSource {
  home: DraftHome;
  /** The carousel's editor releases these in the end, since its undo steps may need them. */
  held: unknown[];
  answer: (parts?: Part[]) => void;
}

const waiting = new Map<string, SlideRequest>();

export const findSlideRequest = (id = '') => waiting.get(id);

export const requestSlide = (route: EditorRoute, request: Omit<SlideRequest, 'answer'>) =>
  new Promise<Part[] | undefined>((resolve) => {
    const id = newId();
    function answer(saved?: Part[]) {
      waiting.delete(id);
      resolve(saved);
    }
    waiting.set(id, { ...request, answer });
    router.push({ pathname: route, params: { part: id } } as Href);
  });
