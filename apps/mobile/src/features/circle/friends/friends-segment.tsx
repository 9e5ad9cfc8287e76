import { EmptyState } from '../../../shared/components/empty-state';
import { JournalCollage } from '../../account/journal-collage';

export function FriendsSegment() {
  return <EmptyState artwork={<JournalCollage />} title="No friends yet" />;
}
