import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { Screen } from '@/components/Screen';
import { useScheme } from '@/components/theme';
import { ToastRoom } from '@/components/Toast';
import { useDismiss } from '@/components/useDismiss';
import { profileColors } from '@/constants/profileColors';
import { ImportProgress } from '@/features/import/ImportProgress';
import type { Profile } from '@/lib/plan/records';
import { onProfileSwitch, useActiveProfile } from '@/lib/storage/activeProfile';

import { DateNotice } from './bars/DateNotice';
import { DragHint } from './bars/DragHint';
import { GridMenu } from './bars/GridMenu';
import { AddButton, MainHeader } from './bars/MainHeader';
import { PlanFoot } from './bars/PlanFoot';
import { ShearNotice } from './bars/ShearNotice';
import { ColourChoices } from './colour/ColourChoices';
import { ColourHeader } from './colour/ColourHeader';
import { followPost } from './colour/trial';
import { Board } from './drag/Board';
import { openPost } from './gridActions';
import { EmptyGrid, NothingPosted } from './Invitations';
import { LayoutChoices } from './layouts/LayoutChoices';
import { LayoutHeader } from './layouts/LayoutHeader';
import { feedShownIn, type Mode, PLAN, toggled } from './mode';
import { PreviewTools } from './preview/PreviewTools';
import { ProfileHeader } from './preview/ProfileHeader';
import { savePreview } from './preview/savePreview';
import { Scrubber } from './preview/Scrubber';
import { SelectAll, SelectionActions } from './select/SelectionActions';
import { SelectionHeader } from './select/SelectionHeader';
import { SelectionMenu } from './select/SelectionMenu';
import { revealTile } from './tiles/reveal';
import { TileArea } from './tiles/TileArea';
import { SetAsideTarget } from './tray/SetAsideTarget';
import { useFeed } from './useFeed';

export function GridScreen() {
  const profile = useActiveProfile();
  return (
    <Screen isTab background="neutral">
      {profile && <ProfileGrid profile={profile} />}
    </Screen>
  );
}

function ProfileGrid({ profile }: { profile: Profile }) {
  const isFocused = useIsFocused();
  const feed = useFeed(profile.id, isFocused);
  const grid = feed.tiles;
  const [mode, setMode] = useState<Mode>(PLAN);
  const [showsColours, setShowsColours] = useState(false);
  const [chosenDark, setDark] = useState<boolean>();
  const isPhoneDark = useScheme() === 'dark';
  const isDark = chosenDark ?? isPhoneDark;
  const colors = profileColors[isDark ? 'dark' : 'light'];

  const { name } = mode;
  const isPreview = name === 'preview';
  const planned = feed.queue.length;
  const shown = useMemo(() => feedShownIn(mode, feed), [mode, feed]);
  const selection = mode.name === 'select' ? grid.filter(({ id }) => mode.ids.has(id)) : [];
  const look = useMemo(
    () => ({
      showsStatus: name === 'plan' || name === 'select',
      showsTrial: name === 'colour',
      showsLocks: name !== 'preview' && name !== 'colour',
      showsColours: showsColours && name !== 'preview' && name !== 'colour',
    }),
    [name, showsColours],
  );

  /** Preview and the layouts are about the top of the grid, so they start there. */
  function enter(wanted: Mode) {
    setMode(wanted);
    if (wanted.name === 'preview' || wanted.name === 'layout') revealTile(grid[0]?.id);
  }
  const backToPlan = () => setMode(PLAN);
  useDismiss(isFocused && name !== 'plan', backToPlan);

  // A step of the preview belongs to one profile's plan.
  useEffect(
    () =>
      onProfileSwitch(() =>
        setMode((now) => (now.name === 'preview' ? { name: 'preview' } : PLAN)),
      ),
    [],
  );

  const pressTile = useCallback(
    (id: string) => {
      if (name === 'select') setMode((now) => toggled(now, id));
      else if (name === 'colour') void followPost(id);
      else if (name !== 'layout') openPost(id);
    },
    [name],
  );

  const colours = { showsColours, onColours: setShowsColours };
  return (
    <>
      {mode.name === 'select' ? (
        <SelectionHeader count={selection.length} onDone={backToPlan}>
          <SelectionMenu posts={selection} onMode={setMode} />
        </SelectionHeader>
      ) : name === 'colour' ? (
        <ColourHeader onDone={backToPlan} />
      ) : mode.name === 'layout' ? (
        <LayoutHeader trial={mode.trial} onDone={backToPlan} {...colours} />
      ) : (
        <MainHeader
          isPreview={isPreview}
          onPreview={(isOn) => enter(isOn ? { name: 'preview' } : PLAN)}
        >
          {isPreview ? (
            <PreviewTools
              isDark={isDark}
              onDark={setDark}
              onSave={() => savePreview(profile, shown, colors)}
            />
          ) : (
            <>
              <GridMenu feed={feed} onMode={enter} {...colours} />
              <AddButton />
            </>
          )}
        </MainHeader>
      )}

      <Board>
        {grid.length + feed.aside.length === 0 && !isPreview ? (
          <EmptyGrid />
        ) : (
          <TileArea
            key={profile.id}
            feed={shown}
            look={look}
            nextId={look.showsStatus ? feed.queue[0]?.id : undefined}
            selected={mode.name === 'select' ? mode.ids : undefined}
            canMove={name !== 'layout' && name !== 'colour'}
            onPressTile={pressTile}
            background={isPreview ? colors.page : undefined}
            header={
              isPreview ? (
                <ProfileHeader profile={profile} postCount={shown.tiles.length} colors={colors} />
              ) : undefined
            }
            footer={name === 'plan' && planned === grid.length ? <NothingPosted /> : undefined}
          />
        )}

        <ToastRoom />
        <DragHint postCount={grid.length} isHidden={name !== 'plan'} />
        <ImportProgress />
        {(name === 'plan' || name === 'select') && <ShearNotice feed={feed} />}
        {name === 'plan' && <DateNotice profileId={profile.id} />}
        {name === 'plan' && <PlanFoot feed={feed} />}
        {isPreview && planned > 0 && (
          <Scrubber
            planned={planned}
            published={shown.queue.length}
            onChange={(published) =>
              setMode({ name: 'preview', published: published < planned ? published : undefined })
            }
          />
        )}
        {name === 'select' &&
          (selection.length > 0 ? (
            <SelectionActions feed={feed} posts={selection} onDone={backToPlan} />
          ) : (
            <SelectAll
              feed={feed}
              onSelect={(ids) => setMode({ name: 'select', ids: new Set(ids) })}
            />
          ))}
        {name === 'select' && <SetAsideTarget />}
        {mode.name === 'colour' && (
          <ColourChoices profileId={profile.id} feed={feed} ids={mode.ids} firstTool={mode.tool} />
        )}
        {mode.name === 'layout' && (
          <LayoutChoices
            feed={feed}
            shown={shown}
            chosen={mode.trial?.layout}
            onTrial={(trial) => setMode({ name: 'layout', trial })}
          />
        )}
      </Board>
    </>
  );
}
