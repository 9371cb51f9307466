import type { Schemas } from "@/lib/api/types";

export type AgentDetail = Schemas["AgentDetailResponse"];
export type AgentSummary = Schemas["AgentSummary"];
export type Movement = Schemas["MovementResponse"];
export type MovementKind = Movement["kind"];
export type SalesTotal = Schemas["SalesTotal"];
export type SerialRange = Schemas["SerialRange"];
export type StockItem = Schemas["StockItem"];
export type StockLevel = Schemas["StockLevel"];
export type StockSelection = Schemas["StockSelection"];
