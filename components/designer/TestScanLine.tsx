import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import ScanLine from "lucide-react-native/icons/scan-line";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { colors, tw } from "@/constants/theme";
import { useTestScan } from "@/hooks/useCodeDrawing";
import type { CodeDrawing } from "@/services/designer/draw-code";

const SIGNS = {
	running: { Icon: ScanLine, color: "muted" },
	passed: { Icon: CircleCheck, color: "good" },
	failed: { Icon: TriangleAlert, color: "caution" },
	unavailable: { Icon: Info, color: "muted" },
} as const;

interface TestScanLineProps {
	drawing: CodeDrawing;
	encoded: string;
	/** The contrast, in words. */
	ratio: string;
}

export function TestScanLine({
	drawing,
	encoded,
	ratio,
}: TestScanLineProps): ReactNode {
	const { t } = useTranslation();
	const result = useTestScan(drawing, encoded);
	const { Icon, color } = SIGNS[result];
	return (
		<View style={tw`flex-row items-center justify-center gap-1.5`}>
			<Icon size={16} color={colors[color]} />
			<Text aria-live="polite" variant="small" color={color} style={tw`shrink`}>
				{`${t(`designer.test_scan.${result}`)} · ${t("designer.contrast", { ratio })}`}
			</Text>
		</View>
	);
}
