import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { colors } from "@/constants/theme";

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
	return checked ? (
		<CircleCheck size={24} color={colors.link} />
	) : (
		<Circle size={24} color={colors.muted} />
	);
}
