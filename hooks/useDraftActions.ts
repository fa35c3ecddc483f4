import { getLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cleanTitle, type PageFilter } from "@/core/pages/page";
import { paperOf } from "@/core/pages/paper";
import type { Orm } from "@/db/database";
import { movePage, readDraft, updateDraft } from "@/db/drafts";
import { discardDraft, removePage } from "@/flows/documents/draft";
import { saveDocument } from "@/flows/documents/save-document";
import { ask, showToast } from "@/stores/overlays";
import { type Action, useAction, useProblemToast } from "./useAction";
import { useWorkbench } from "./useDraft";
import { useFormat } from "./useFormat";

interface DraftActions {
	/** Used when no name is typed. */
	defaultTitle: string;
	rename(title: string): void;
	setFilter(filter: PageFilter): void;
	move(id: string, position: number): void;
	remove(id: string): void;
	discard(): void;
	save: Action<void>;
	pagesSaved: number;
}

export function useDraftActions(after: {
	onSaved(id: string): void;
	onDiscarded(): void;
}): DraftActions {
	const { t } = useTranslation();
	const bench = useWorkbench();
	const { library } = bench;
	const toastProblem = useProblemToast();
	const [pagesSaved, setPagesSaved] = useState(0);
	const defaultTitle = t("documents.default_title", {
		date: useFormat().date(new Date()),
	});

	function store(change: (orm: Orm) => Promise<void>): void {
		library.db.write(change).catch(toastProblem);
	}

	const remove = useAction(async (id: string) => {
		const undo = await removePage(library, id);
		showToast({
			text: t("documents.page_deleted"),
			action: {
				label: t("common.undo"),
				run: () => undo().catch(toastProblem),
			},
		});
	});

	// Both ends of a draft take down a pending Undo, whose page has nowhere to return to.
	const discard = useAction(async () => {
		const confirmed = await ask({
			title: t("documents.discard_title"),
			message: t("documents.discard_message"),
			confirmLabel: t("common.discard"),
			destructive: true,
		});
		if (!confirmed) return;
		showToast(null);
		await discardDraft(library);
		after.onDiscarded();
	});

	const save = useAction(
		async () => {
			showToast(null);
			setPagesSaved(0);
			const title =
				cleanTitle((await library.db.read(readDraft)).title) || defaultTitle;
			const paper = paperOf(getLocales()[0].regionCode);
			after.onSaved(
				await saveDocument(bench, { title, paper, onProgress: setPagesSaved }),
			);
		},
		{ inlineError: true },
	);

	return {
		defaultTitle,
		rename: (title) => store((orm) => updateDraft(orm, { title })),
		setFilter: (filter) => store((orm) => updateDraft(orm, { filter })),
		move: (id, position) => store((orm) => movePage(orm, id, position)),
		remove: remove.run,
		discard: discard.run,
		save,
		pagesSaved,
	};
}
