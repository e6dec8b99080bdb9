import type { Engine, Queries } from "../../database";

export async function createAccountTables(_db: Queries, _engine: Engine): Promise<void> {}
