import { gte } from "drizzle-orm";
import type { ItemKind } from "@/contract/items";
import { localDayOf } from "@/core/progress/streak";
import { listAchievements, measureStreak } from "./achievements";
import type { Orm } from "./database";
import { countItems } from "./items";
import { type AchievementRecord, scans } from "./schema";

export interface Statistics {
	totals: Record<ItemKind, number>;
	scansThisWeek: number;
	streak: number;
	achievements: AchievementRecord[];
}

export async function readStatistics(
	orm: Orm,
	now: Date,
	weekStart: Date,
): Promise<Statistics> {
	return {
		totals: await countItems(orm),
		scansThisWeek: await orm.$count(
			scans,
			gte(scans.localDay, localDayOf(weekStart)),
		),
		streak: await measureStreak(orm, now),
		achievements: await listAchievements(orm, now),
	};
}
