/** A compound unit, such as km/h or m³, matches by its first part. */
const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:ac|days?|ft|gal|h|ha|kB|kg|km|kt|L|lb|m|MB|GB|mi|min|mph|s|°C|°F)(?![\wÀ-ž]))/g;

/**
 * Replaces the space between each number and its unit with a no-break space.
 * For display only: exported, copied and shared text keeps plain spaces.
 */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, "$1\u00a0");
}
