import type { Card, CardPayload, CardType } from '@dayleaf/types';
import type { ComponentType } from 'react';

import type { DeviceLocale } from '../../shared/locale/device-locale';
import type { EditorSession } from './editor/editor-session';
import type { CardSize } from './grid/card-size';

/**
 * - `interactive`: the user's own card, with its inline controls and badges.
 * - `readOnly`: someone else's card, or a preview. It has no controls.
 * - `print`: a still image. It has no controls, badges, pager dots or motion.
 */
export type CardDisplayMode = 'interactive' | 'readOnly' | 'print';

export interface CardViewProps<Type extends CardType> {
  card: Card<Type>;
  size: CardSize;
  /** In points. */
  width: number;
  /** In points. */
  height: number;
  mode: CardDisplayMode;
}

export interface CardEditorProps<Type extends CardType> {
  session: EditorSession<Type>;
}

export interface CardDefinition<Type extends CardType> {
  View: ComponentType<CardViewProps<Type>>;
  Editor: ComponentType<CardEditorProps<Type>>;
  /** The content as one line of text, for screen readers and lists. */
  describePayload: (payload: CardPayload<Type>, locale: DeviceLocale) => string;
  /**
   * The view receives touches in `interactive` mode. It must then set `pointerEvents` so that a
   * touch outside its controls reaches the card's button, which lies behind it.
   */
  hasInlineControls?: boolean;
}
