import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { showError } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { goBack, Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { photoRequest } from '@/features/photos/pickPhotos';
import { onReturnToApp } from '@/lib/device/appActivity';
import type { PhotoAccess } from '@/lib/device/pickedPhoto';
import { picker } from '@/lib/device/picker';
import { openSettings } from '@/lib/device/systemSettings';
import type { PickedPhoto } from '@/lib/photo/picked';
import { activeProfile } from '@/lib/storage/activeProfile';

import { AllowedPhotos } from './AllowedPhotos';
import { importPosts } from './importPosts';

/** Stands in for the system picker while photo access is denied or limited. */
export function PhotoAccessScreen() {
  const [request] = useState(photoRequest);
  const [access, setAccess] = useState<PhotoAccess>();

  useEffect(() => {
    const check = () => void picker.currentAccess().then(setAccess, showError);
    check();
    return onReturnToApp(check);
  }, []);

  useEffect(() => () => request?.answer([]), [request]);

  async function finish(photos: PickedPhoto[]) {
    // The second of two quick taps must not go back again.
    if (photos.length === 0 || photoRequest() !== request) return;
    goBack();
    // Opened by a link, the screen has nobody waiting for it.
    if (request) request.answer(photos);
    else await importPosts(photos, { profileId: activeProfile().id, status: 'planned' });
  }

  return (
    <Screen>
      <Header title="Photos" />
      {access === 'denied' && (
        <EmptyState
          icon="images-outline"
          title="Allow access to your photos"
          message="Feed Planner needs it to add the photos that you pick to your plan. It reads no others."
        >
          <Button label="Open settings" onPress={openSettings} />
        </EmptyState>
      )}
      {access === 'limited' && <AllowedPhotos limit={request?.limit} onChoose={finish} />}
      {access === 'all' && (
        <EmptyState
          icon="images-outline"
          title="All set"
          message="You can pick any of your photos."
        >
          <Button label="Choose photos" onPress={() => picker.pick(request?.limit).then(finish)} />
        </EmptyState>
      )}
    </Screen>
  );
}
