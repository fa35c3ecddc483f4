import { isNotNull } from "drizzle-orm";
import type { ItemKind } from "@/contract/items";
import { ACHIEVEMENTS, type Measure } from "@/core/progress/achievements";
import { currentStreak, localDayOf } from "@/core/progress/streak";
import type { Orm } from "./database";
import {
	type AchievementRecord,
	achievements,
	codes,
	contacts,
	documents,
	scans,
} from "./schema";

export async function measureStreak(orm: Orm, now: Date): Promise<number> {
	const rows = await orm.selectDistinct({ day: scans.localDay }).from(scans);
	return currentStreak(
		rows.map((row) => row.day),
		localDayOf(now),
	);
}

const MEASURES: Record<
	Measure,
	{ kind: ItemKind; take(orm: Orm, now: Date): PromiseLike<number> }
> = {
	scans: { kind: "scan", take: (orm) => orm.$count(scans) },
	streak: { kind: "scan", take: measureStreak },
	cards: {
		kind: "contact",
		take: (orm) => orm.$count(contacts, isNotNull(contacts.cardImagePath)),
	},
	documents: { kind: "document", take: (orm) => orm.$count(documents) },
	codes: { kind: "code", take: (orm) => orm.$count(codes) },
};

function listUnlocked(orm: Orm): Promise<AchievementRecord[]> {
	return orm
		.select()
		.from(achievements)
		.where(isNotNull(achievements.unlockedAt));
}

/** Runs when an item is added, so that an achievement stays unlocked if the item is deleted. */
export async function recordProgress(
	orm: Orm,
	kind: ItemKind,
	now: Date,
): Promise<void> {
	const unlocked = await listUnlocked(orm);
	for (const { key, measure, target } of ACHIEVEMENTS) {
		if (
			MEASURES[measure].kind !== kind ||
			unlocked.some((record) => record.key === key)
		)
			continue;
		if ((await MEASURES[measure].take(orm, now)) >= target) {
			await orm
				.insert(achievements)
				.values({ key, target, progress: target, unlockedAt: now });
		}
	}
}

/** All of them, the locked ones with their progress as it stands now. */
export async function listAchievements(
	orm: Orm,
	now: Date,
): Promise<AchievementRecord[]> {
	const unlocked = await listUnlocked(orm);
	const all: AchievementRecord[] = [];
	for (const { key, measure, target } of ACHIEVEMENTS) {
		all.push(
			unlocked.find((record) => record.key === key) ?? {
				key,
				target,
				unlockedAt: null,
				progress: await MEASURES[measure].take(orm, now),
			},
		);
	}
	return all;
}
