import type { Schemas } from "@/lib/api/types";

export type AgentDetail = Schemas["AgentDetailResponse"];
export type AgentSort = Schemas["AgentSort"];
export type AgentSummary = Schemas["AgentSummary"];
export type Contact = Schemas["Contact"];
export type Movement = Schemas["MovementResponse"];
/** The movements that a super agent starts. */
export type MovementKind = Exclude<Movement["kind"], "void">;
export type SalesTotal = Schemas["SalesTotal"];
export type SerialRange = Schemas["SerialRange"];
export type StockItem = Schemas["StockItem"];
export type StockLevel = Schemas["StockLevel"];
export type StockSelection = Schemas["CardSelection"];
