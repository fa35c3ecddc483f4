import type { ReactNode } from "react";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { isolate } from "@/utils/bidi";
import { Text, type TextProps } from "./Text";

/** A name, number or title that keeps its own direction in a right-to-left layout. */
export function UserText({
	children,
	...props
}: TextProps & { children: string }): ReactNode {
	return (
		<Text {...props}>{useIsRightToLeft() ? isolate(children) : children}</Text>
	);
}
