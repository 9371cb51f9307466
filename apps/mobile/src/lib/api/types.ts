import type { components } from "./generated/schema";

export type Schemas = components["schemas"];

export type Config = Schemas["ConfigResponse"];
export type ErrorBody = Schemas["ErrorResponse"];
export type Home = Schemas["HomeResponse"];
export type InputLimits = Schemas["InputLimits"];
export type Transaction = Schemas["TransactionResponse"];
export type TransactionType = Transaction["type"];
export type User = Schemas["UserResponse"];
export type Wallet = Schemas["WalletResponse"];
