import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { cleanContent } from "@/core/designer/content";
import { encodeContent } from "@/core/designer/encode";
import type { Look } from "@/core/designer/look";
import { type Design, saveCode } from "@/flows/designer/save-code";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useLibrary } from "@/hooks/useLibrary";
import { FieldsForm } from "./FieldsForm";
import { StyleStep } from "./StyleStep";
import { VcardForm } from "./VcardForm";

interface DesignerProps {
	id: string;
	initial: Design;
	onSaved(): void;
}

function differ(one: Design, other: Design): boolean {
	return (
		(Object.keys(one.look) as (keyof Look)[]).some(
			(part) => one.look[part] !== other.look[part],
		) ||
		JSON.stringify(cleanContent(one.content)) !==
			JSON.stringify(cleanContent(other.content))
	);
}

/** Both steps on one screen, so that going back and forth between them loses nothing. */
export function Designer({ id, initial, onSaved }: DesignerProps): ReactNode {
	const library = useLibrary();
	const [content, setContent] = useState(initial.content);
	const [look, setLook] = useState(initial.look);
	const [isStyling, setIsStyling] = useState(false);
	const allowLeaving = useLeaveGuard(differ(initial, { content, look }));

	function startStyling(): void {
		Keyboard.dismiss();
		setIsStyling(true);
	}

	async function save(png: Uint8Array): Promise<void> {
		await saveCode(library, id, { content, look }, png);
		allowLeaving();
		onSaved();
	}

	if (isStyling)
		return (
			<StyleStep
				encoded={encodeContent(content)}
				look={look}
				onChange={(changes) => setLook((last) => ({ ...last, ...changes }))}
				onBack={() => setIsStyling(false)}
				onSave={save}
			/>
		);
	return content.type === "vcard" ? (
		<VcardForm content={content} onChange={setContent} onNext={startStyling} />
	) : (
		<FieldsForm content={content} onChange={setContent} onNext={startStyling} />
	);
}
