import type { PropsWithChildren } from 'react';

import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { FieldError } from '../../../shared/components/field-error';
import { IconButton } from '../../../shared/components/icon-button';
import { Sheet } from '../../../shared/sheet/sheet';
import type { CardEditor } from './use-card-editor';

interface CardEditorSheetProps<Draft> extends PropsWithChildren {
  editor: CardEditor<Draft>;
  title: string;
  /** Shown above Save, for an editor whose invalid input can be scrolled out of view. */
  formError?: string;
}

export function CardEditorSheet<Draft>({
  editor,
  title,
  formError,
  children,
}: CardEditorSheetProps<Draft>) {
  const { requestDeletion, writeErrorMessage } = editor;
  return (
    <Sheet
      controller={editor.sheet}
      title={title}
      onDismissBlocked={editor.hasUnsavedInput ? editor.requestClose : undefined}
      headerActions={
        requestDeletion && (
          <IconButton icon="delete" label="Delete" color="danger" onPress={requestDeletion} />
        )
      }
      footer={
        <>
          <FieldError message={formError} />
          {writeErrorMessage !== undefined && (
            <Banner severity="danger" icon="alert" message={writeErrorMessage} />
          )}
          <Button label="Save" onPress={editor.saveCard} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
