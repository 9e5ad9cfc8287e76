import type { CardDefinition } from '../card-definition';
import { ChecklistEditor } from './checklist-editor';
import { describeChecklist } from './checklist-progress';
import { ChecklistView } from './checklist-view';

export const checklistDefinition: CardDefinition<'checklist'> = {
  View: ChecklistView,
  Editor: ChecklistEditor,
  describePayload: describeChecklist,
  hasInlineControls: true,
};
