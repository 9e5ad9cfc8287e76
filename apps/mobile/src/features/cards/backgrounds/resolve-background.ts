import {
  backgrounds,
  type BackgroundColors,
  type BackgroundDefinition,
  type ColorScheme,
} from '@dayleaf/tokens';

interface ResolvedBackground
  extends BackgroundColors, Pick<BackgroundDefinition, 'id' | 'label' | 'patternName'> {
  /** The scheme whose text colors are legible on `color`. */
  contentScheme: ColorScheme;
}

/** An unknown `backgroundId`, which a newer version may have stored, resolves to Paper. */
export function resolveBackground(backgroundId: string, scheme: ColorScheme): ResolvedBackground {
  const definition = backgrounds.find(({ id }) => id === backgroundId) ?? backgrounds[0];
  const { id, label, patternName, isAlwaysDark } = definition;
  return {
    id,
    label,
    patternName,
    ...definition[scheme],
    contentScheme: isAlwaysDark ? 'dark' : scheme,
  };
}
