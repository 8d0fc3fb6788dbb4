import dayjs from 'dayjs';
import { type Href, router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useActiveProfile } from '@/lib/storage/activeProfile';

import { draftsOfProfile, type EditorRoute, keyOfHome, useStoredDrafts } from './storedDrafts';

const NAMES: Record<EditorRoute, string> = {
  '/slicer': 'Sliced carousel',
  '/grid-post': 'Grid post',
  '/frame': 'Frame',
  '/crop': 'Crop',
  '/carousel': 'Carousel',
};

function subjectOf({ post, combine }: Record<string, string | undefined>) {
  if (combine) return `Combines ${combine.split(',').length} posts`;
  return post ? 'Changes to a post' : 'New post';
}

/** The profile's unsaved work, newest first. It is empty while there is none. */
export function DraftList() {
  const drafts = draftsOfProfile(useStoredDrafts(), useActiveProfile()?.id ?? '');
  const keys = drafts.map(({ home }) => keyOfHome(home));
  const latest = drafts.filter(({ home }, index) => keys.indexOf(keyOfHome(home)) === index);
  if (latest.length === 0) return null;
  return (
    <Section title="Drafts">
      {latest.map(({ home, savedAt }) => (
        <Row
          key={keyOfHome(home)}
          icon="create-outline"
          label={`${NAMES[home.route]} draft`}
          detail={`${subjectOf(home.params)}, ${dayjs(savedAt).format('D MMM, HH:mm')}`}
          onPress={() => router.push({ pathname: home.route, params: home.params } as Href)}
        >
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
      ))}
    </Section>
  );
}
