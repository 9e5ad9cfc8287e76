import type { ComponentProps } from 'react';

import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { Logo } from '../../../shared/components/logo';
import { BoardGrid } from '../../cards/renderer/board-grid';

/** A friend's cards. A shared day has none if it is empty or holds only expenses. */
export function SharedBoard(props: Omit<ComponentProps<typeof BoardGrid>, 'mode'>) {
  if (props.cards.length > 0) return <BoardGrid mode="readOnly" {...props} />;
  return (
    <ListGroup>
      <ListRow leading={<Logo size={36} />} title="A quiet day" subtitle="No cards to show." />
    </ListGroup>
  );
}
