import { useState } from "react";

import { useDebouncedValue } from "@/lib/time/use-debounced-value";

import { useAgents } from "./queries";

export function useAgentSearch() {
  const [text, setText] = useState("");
  const debouncedText = useDebouncedValue(text.trim());
  // Clearing the field restores the whole list without the delay.
  const term = text === "" ? "" : debouncedText;
  return { text, setText, term, query: useAgents(term) };
}

export type AgentSearch = ReturnType<typeof useAgentSearch>;
