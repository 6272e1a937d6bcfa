import type { Generated } from "kysely";

export interface AccountsTables {
  users: { id: Generated<string>; email: string };
  signInCodes: {
    email: string;
    codeHash: string;
    tries: number;
    expiresAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    expiresAt: string;
  };
  knownNetworks: { key: string; expiresAt: string };
  attempts: { key: string; points: number; expire: number | null };
}
