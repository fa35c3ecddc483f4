import { Problem } from "@/core/problem";

export function withTimeout<T>(work: Promise<T>, limitMs: number): Promise<T> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Problem("timeout")), limitMs);
		work.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}
