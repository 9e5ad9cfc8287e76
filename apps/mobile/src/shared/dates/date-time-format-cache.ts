const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Constructing an `Intl.DateTimeFormat` costs far more than formatting with one. */
export function getDateTimeFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([languageTag, options]);
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  formatsByKey.set(key, format);
  return format;
}
