import { Button } from '../../../shared/components/button';
import { IconBadge } from '../../../shared/components/icon-badge';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { StepLayout } from '../../archive/step-layout';

export function FileStep({ onPickFile }: { onPickFile: () => void }) {
  return (
    <StepLayout
      overline="Restore or move in"
      title="Bring your days along"
      message="You’ll see what’s inside first, and nothing you have here is replaced."
      actions={<Button label="Choose a file" icon="document" onPress={onPickFile} />}
    >
      <ListGroup title="Works with">
        <ListRow
          leading={<IconBadge icon="archive" />}
          title="Dayleaf"
          subtitle="An export from this phone or another."
        />
        <ListRow
          leading={<IconBadge icon="mood" />}
          title="Daylio"
          subtitle="Moods, notes and activities. In Daylio, export your entries as CSV."
        />
        <ListRow
          leading={<IconBadge icon="edit" />}
          title="Day One"
          subtitle="Text, photos, tasks and weather. In Day One, export as JSON."
        />
      </ListGroup>
    </StepLayout>
  );
}
