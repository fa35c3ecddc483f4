import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { problemCode } from "@/core/problem";
import { showToast } from "@/stores/overlays";

export interface Action<Input> {
	/** Ignored while the last run is still going, so a double tap does the work once. */
	run(input: Input): void;
	isRunning: boolean;
	error: unknown;
	reset(): void;
}

interface ActionOptions {
	/** The screen shows `error` itself. Otherwise a failure is shown as a toast. */
	inlineError?: boolean;
}

export function useProblemToast(): (error: unknown) => void {
	const { t } = useTranslation();
	return (error) => {
		const code = problemCode(error);
		// Work cut short by signing out is nobody's concern any more.
		if (code !== "library_closed")
			showToast({ text: t(`problems.${code}`), isError: true });
	};
}

export function useAction<Input = void>(
	work: (input: Input) => Promise<unknown>,
	{ inlineError }: ActionOptions = {},
): Action<Input> {
	const toastProblem = useProblemToast();
	const isStarted = useRef(false);
	const mutation = useMutation({
		mutationFn: work,
		gcTime: 0,
		onError: inlineError ? undefined : toastProblem,
		onSettled() {
			isStarted.current = false;
		},
	});

	function run(input: Input): void {
		if (isStarted.current) return;
		isStarted.current = true;
		mutation.mutate(input);
	}

	return {
		run,
		isRunning: mutation.isPending,
		error: mutation.error,
		reset: mutation.reset,
	};
}
