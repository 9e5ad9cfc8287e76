import { EmptyState } from '../../../shared/components/empty-state';
import { JournalCollage } from '../../account/journal-collage';

export function FeedSegment() {
  return <EmptyState artwork={<JournalCollage />} title="No shared days yet" />;
}
