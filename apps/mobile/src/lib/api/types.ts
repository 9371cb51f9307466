import type { components } from "./generated/schema";

export type Schemas = components["schemas"];

export type Config = Schemas["Config"];
export type ErrorBody = Schemas["ErrorResponse"];
export type Home = Schemas["Home"];
export type Transaction = Schemas["Transaction"];
export type TransactionType = Transaction["type"];
export type User = Schemas["User"];
export type Wallet = Schemas["Wallet"];
