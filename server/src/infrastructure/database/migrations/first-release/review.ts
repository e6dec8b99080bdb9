import type { Engine, Queries } from "../../database";

export async function createReviewTables(_db: Queries, _engine: Engine): Promise<void> {}
