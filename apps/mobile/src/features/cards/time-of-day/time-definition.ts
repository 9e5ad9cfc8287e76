import { formatLocalTime } from '../../../shared/dates/date-format';
import type { CardDefinition } from '../card-definition';
import type { TimeCardType } from './time-card-options';
import { TimeEditor } from './time-editor';
import { TimeView } from './time-view';

export function createTimeDefinition<Type extends TimeCardType>(): CardDefinition<Type> {
  return {
    View: TimeView,
    Editor: TimeEditor,
    describePayload: ({ time }, locale) => formatLocalTime(time, locale),
  };
}
