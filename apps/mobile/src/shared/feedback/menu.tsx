import { useRef } from 'react';

import { ListGroup } from '../components/list-group';
import { ListRow } from '../components/list-row';
import { Sheet } from '../sheet/sheet';
import { useSheetController } from '../sheet/use-sheet-controller';
import { hideMenu, type MenuOptions } from './feedback';
import { ModalOverlay } from './modal-overlay';

export function Menu({ title, items }: MenuOptions) {
  const selectedActionRef = useRef<() => void>(null);
  const controller = useSheetController(() => {
    hideMenu();
    selectedActionRef.current?.();
  });

  function selectAction(action: () => void): void {
    selectedActionRef.current = action;
    controller.close();
  }

  return (
    <ModalOverlay label="Menu" onRequestClose={controller.close}>
      <Sheet controller={controller} title={title}>
        <ListGroup>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              trailing={null}
              onPress={() => selectAction(onPress)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </ModalOverlay>
  );
}
