import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useFormat } from "./useFormat";
import { useServices } from "./useServices";

/** A file's size in words; empty until it is known. */
export function useFileSize(uri: string): string {
	const { t } = useTranslation();
	const format = useFormat();
	const { files } = useServices();
	const { data: bytes } = useQuery({
		queryKey: ["file size", uri],
		queryFn: () => files.size(uri),
	});
	if (!bytes) return "";
	return bytes < 999_000
		? t("documents.kilobytes", { size: format.number(Math.ceil(bytes / 1000)) })
		: t("documents.megabytes", { size: format.number(bytes / 1_000_000) });
}
