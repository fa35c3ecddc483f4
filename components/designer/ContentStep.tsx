import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { CodeType } from "@/contract/items";
import type { CodeContent } from "@/core/designer/content";
import { encodeContent } from "@/core/designer/encode";
import {
	countCharacters,
	MAX_CHARACTERS,
	overflowOf,
} from "@/core/designer/matrix";

export interface ContentStepProps<Type extends CodeType = CodeType> {
	content: CodeContent<Type>;
	onChange(typed: CodeContent): void;
	onNext(): void;
}

/** What stands around each type's fields. */
export function ContentStep({
	content,
	onChange,
	onNext,
	children,
}: ContentStepProps & { children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const { type, payload } = content;
	useEffect(
		() => onChange({ type, payload } as CodeContent),
		[onChange, type, payload],
	);
	const encoded = encodeContent(content);
	const overflow = overflowOf(encoded, false);
	const length = { used: countCharacters(encoded), max: MAX_CHARACTERS };
	return (
		<Screen
			header={<Header title={t(`common.kinds.${type}`)} />}
			footer={
				<>
					{overflow && (
						<Notice tone="danger" message={t(`designer.${overflow}`, length)} />
					)}
					<Button
						label={t("designer.next")}
						disabled={overflow !== null}
						onPress={onNext}
					/>
				</>
			}
		>
			{children}
			{(type === "text" || length.used > length.max / 2) && (
				<Text variant="small" color="muted">
					{t("designer.length", length)}
				</Text>
			)}
		</Screen>
	);
}
