import { Dialog } from './dialog';
import { useFeedbackStore } from './feedback';
import { Menu } from './menu';
import { Toast } from './toast';

/** Renders what `showToast`, `showMenu` and `showDialog` request. It is mounted once, at the root. */
export function FeedbackHost() {
  const { toast, menu, dialog } = useFeedbackStore();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {menu && <Menu {...menu} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
