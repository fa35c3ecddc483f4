import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Designer } from "@/components/designer/Designer";
import { Header } from "@/components/ui/Header";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/config/routes";
import { emptyContent } from "@/core/designer/content";
import { PLAIN_LOOK } from "@/core/designer/look";
import { loadDesign } from "@/flows/designer/load-design";
import { useLibrary } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";
import { newId } from "@/utils/id";

export function NewCodeScreen({
	route,
	navigation,
}: ScreenProps<"new_code">): ReactNode {
	const [id] = useState(newId);
	return (
		<Designer
			id={id}
			initial={{ content: emptyContent(route.params.type), look: PLAIN_LOOK }}
			onSaved={() =>
				navigation.isFocused() && navigation.replace("code", { id })
			}
		/>
	);
}

export function CodeEditScreen({
	route,
	navigation,
}: ScreenProps<"code_edit">): ReactNode {
	const { id } = route.params;
	const { t } = useTranslation();
	const { files } = useServices();
	const library = useLibrary();
	// Read once for each visit: changes are measured against it.
	const design = useQuery({
		queryKey: ["design", route.key],
		queryFn: () => loadDesign(files, library, id),
		staleTime: "static",
		gcTime: 0,
	});
	if (!design.data)
		return (
			<Screen header={<Header title={t("common.edit")} />}>
				<Loading query={design} />
			</Screen>
		);
	return (
		<Designer
			id={id}
			initial={design.data}
			onSaved={() => navigation.isFocused() && navigation.goBack()}
		/>
	);
}
