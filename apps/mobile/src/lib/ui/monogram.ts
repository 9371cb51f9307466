import { monogramColors } from "./theme";

/** Returns the first letters of the first and last words, with their combining accents. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]\p{M}*/u) ?? []);
  const [first = "", ...others] = initials;
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

/** Maps a name to the same palette colour on every screen. */
export function getMonogramColor(name: string): string {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return monogramColors[checksum % monogramColors.length];
}
