import { Image } from "expo-image";
import type { ReactNode } from "react";
import { tw } from "@/constants/theme";
import type { CodeRecord } from "@/db/schema";
import { codePicturePath } from "@/flows/designer/save-code";
import { useLibrary } from "@/hooks/useLibrary";

/** Fills its parent with the very file that is shared and saved to photos. */
export function SavedPicture({ code }: { code: CodeRecord }): ReactNode {
	const { files } = useLibrary();
	return (
		<Image
			source={{ uri: files.uri(codePicturePath(code)) }}
			recyclingKey={code.id}
			cachePolicy="none"
			accessibilityLabel=""
			style={tw`size-full`}
		/>
	);
}
