import { printToFileAsync } from "expo-print";
import type { Printer } from "./printer";

export const phonePrinter: Printer = {
	print: async (html, paper) =>
		(await printToFileAsync({ html, ...paper })).uri,
};
