import { useState } from 'react';

import { Button } from '../../shared/components/button';
import { ListGroup } from '../../shared/components/list-group';
import { formatCount } from '../../shared/text/format-count';
import { useVisibleMemoryDates } from './memory-queries';
import { MemoryRow } from './memory-row';

/** Today's date in earlier years. Only the latest year is read until the user asks for the rest. */
export function OnThisDay() {
  const dates = useVisibleMemoryDates();
  const [isExpanded, setIsExpanded] = useState(false);
  if (dates.length === 0) return null;
  return (
    <ListGroup>
      {(isExpanded ? dates : dates.slice(0, 1)).map((date) => (
        <MemoryRow key={date} date={date} />
      ))}
      {!isExpanded && dates.length > 1 && (
        <Button
          label={`Show ${formatCount(dates.length - 1, 'more memory', 'more memories')}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
