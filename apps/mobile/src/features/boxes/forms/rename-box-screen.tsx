import { TodayRedirect } from '../../../shared/navigation/today-redirect';
import { useSheetController } from '../../../shared/sheet/use-sheet-controller';
import { useRenameBox } from '../box-mutations';
import { useStoredBox } from '../box-queries';
import type { Box } from '../box-repository';
import { useBoxIdParam } from '../box-routes';
import { BoxNameSheet } from './box-name-sheet';

function RenameBoxSheet({ box }: { box: Box }) {
  const sheet = useSheetController();
  const renaming = useRenameBox(box);
  return (
    <BoxNameSheet
      sheet={sheet}
      title="Rename box"
      savedName={box.name}
      request={renaming}
      onSubmit={(name) => renaming.mutate(name, { onSuccess: sheet.close })}
    />
  );
}

export default function RenameBoxScreen() {
  const box = useStoredBox(useBoxIdParam());
  if (box === undefined) return null;
  return box ? <RenameBoxSheet box={box} /> : <TodayRedirect />;
}
