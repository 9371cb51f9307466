import wordLists from "@/lib/api/generated/word-lists.json";
import { searchItems } from "@/lib/formats/search";
import type { StateName } from "@/lib/outlets/requests";

// JSON has no literal types. The list and the type are generated from the same server definition.
export const STATES = wordLists.states as StateName[];

export function searchStates(searchText: string): StateName[] {
  return searchItems(STATES, searchText.replace(/\sstate\b/i, ""), (name) => [name]);
}
