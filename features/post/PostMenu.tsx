import { View } from 'react-native';

import { Row } from '@/components/Row';
import { countOf } from '@/components/wording';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { bannerOf } from '@/lib/plan/blocks';
import { splitParts } from '@/lib/plan/carouselEdits';
import { isPlaceholder } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { ChangeType } from './ChangeType';
import { MarkRows } from './MarkRows';
import { deleteWithUndo, duplicatePost, splitWithUndo } from './postActions';

/** The actions that are used now and then, a row each. `thenLeave` shows the result on the Grid. */
export function PostMenu({ post, onDelete }: { post: Post; onDelete: () => void }) {
  const partCount = splitParts(post).length;

  const thenLeave = (action: () => unknown) => () => {
    const done = action();
    returnToGrid();
    return done;
  };

  return (
    <View>
      {!isPlaceholder(post) && <ChangeType post={post} />}
      {partCount > 1 && (
        <Row
          icon="git-branch-outline"
          label={`Split into ${countOf(partCount, 'post')}`}
          testID="split-post"
          onPress={thenLeave(() => splitWithUndo(post))}
        />
      )}
      <MarkRows profileId={post.profileId} ids={[post.id]} as={Row} />
      <Row
        icon="duplicate-outline"
        label={bannerOf(post) ? 'Duplicate the banner' : 'Duplicate'}
        testID="duplicate-post"
        onPress={thenLeave(() => duplicatePost(post))}
      />
      <Row
        danger
        icon="trash-outline"
        label={bannerOf(post) ? 'Delete the banner' : 'Delete'}
        testID="delete-post"
        onPress={thenLeave(() => {
          onDelete();
          return deleteWithUndo([post.id]);
        })}
      />
    </View>
  );
}
