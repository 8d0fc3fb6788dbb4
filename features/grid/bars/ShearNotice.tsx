import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { countOf } from '@/components/wording';
import { type Feed, shearIn } from '@/lib/plan/feed';

import { Notice } from './Notice';
import { revealTile } from '../tiles/reveal';

/** Says that a banner won't join on the profile, and what mends it. */
export function ShearNotice({ feed }: { feed: Feed }) {
  const shear = useMemo(() => shearIn(feed), [feed]);
  const [hidden, setHidden] = useState<string>();
  if (!shear) return null;
  const [{ id }] = shear.banner;
  const key = `${id}/${shear.missing}`;
  if (key === hidden) return null;
  return (
    <Notice
      message={`A banner is out of line. Add ${countOf(shear.missing, 'post')} above it.`}
      hideLabel="Hide the banner notice"
      onHide={() => setHidden(key)}
    >
      <Button
        compact
        kind="quiet"
        label="Show"
        aria-label="Show the banner"
        onPress={() => revealTile(id)}
      />
    </Notice>
  );
}
