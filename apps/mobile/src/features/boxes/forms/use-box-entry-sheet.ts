import { router } from 'expo-router';
import { useRef } from 'react';

import { navigateBack } from '../../../shared/navigation/navigate-back';
import {
  useSheetController,
  type SheetController,
} from '../../../shared/sheet/use-sheet-controller';
import { buildBoxHref } from '../box-routes';

export interface BoxEntrySheet {
  sheet: SheetController;
  /** Closes the sheet, then replaces its route with the box's board. */
  openBox: (box: { id: string }) => void;
}

export function useBoxEntrySheet(): BoxEntrySheet {
  const boxIdRef = useRef<string>(null);
  const sheet = useSheetController(() => {
    if (boxIdRef.current === null) navigateBack();
    else router.replace(buildBoxHref(boxIdRef.current));
  });

  function openBox({ id }: { id: string }): void {
    boxIdRef.current = id;
    sheet.close();
  }

  return { sheet, openBox };
}
