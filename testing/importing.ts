import { waitFor } from '@testing-library/react-native';

import { useImports } from '@/features/import/importPosts';
import { coverOf, gridOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';

import { asFile, flatPicture } from './pictures';

/** Each photo is as many pixels wide as its number, which tells them apart on the grid. */
export const numberedPhotos = (...numbers) =>
  Promise.all(numbers.map((number) => asFile(`${number}.jpg`, flatPicture('teal', number, 8))));

export const numbersOnGrid = (profileId) =>
  gridOf(currentPlan(), profileId).map((post) => coverOf(post).width);

export const importEnds = () => waitFor(() => expect(useImports.getState()).toEqual({}));
