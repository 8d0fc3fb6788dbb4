import AsyncStorage from '@react-native-async-storage/async-storage';

import { gridOf, profilesOf } from '@/lib/plan/queries';
import { currentPlan, loadPlan } from '@/lib/storage/planStore';

/** Loads the given `[key, text]` records as a launch would, without the screens. */
export async function loadStored(records) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records);
  await loadPlan();
}

/** All that a person can see of the open plan, without the stamps. */
export const visiblePlan = () =>
  profilesOf(currentPlan()).map((profile) =>
    [profile, ...gridOf(currentPlan(), profile.id)].map(
      ({ updatedAt, edits, ...record }) => record,
    ),
  );
