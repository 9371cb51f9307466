import { agents } from "./agents";
import { auth } from "./auth";
import { beneficiaries } from "./beneficiaries";
import { cardRecovery } from "./card-recovery";
import { cards } from "./cards";
import { common } from "./common";
import { debts } from "./debts";
import { deposit } from "./deposit";
import { errors } from "./errors";
import { home } from "./home";
import { invitations } from "./invitations";
import { outlets } from "./outlets";
import { payments } from "./payments";
import { profile } from "./profile";
import { purchases } from "./purchases";
import { queries } from "./queries";
import { receipts } from "./receipts";
import { requests } from "./requests";
import { sales } from "./sales";
import { scanner } from "./scanner";
import { send } from "./send";
import { statements } from "./statements";
import { statistics } from "./statistics";
import { stock } from "./stock";
import { support } from "./support";
import { time } from "./time";
import { transactions } from "./transactions";

export const en = {
  agents,
  auth,
  beneficiaries,
  cardRecovery,
  cards,
  common,
  debts,
  deposit,
  errors,
  home,
  invitations,
  outlets,
  payments,
  profile,
  purchases,
  queries,
  receipts,
  requests,
  sales,
  scanner,
  send,
  statements,
  statistics,
  stock,
  support,
  time,
  transactions,
};
