import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
} from "react-native-reanimated";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, tw } from "@/constants/theme";
import { clamp, type Point, type Size } from "@/core/pages/geometry";
import { MAX_PAGES } from "@/core/pages/page";
import type { Draft } from "@/db/drafts";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { PageTile } from "./PageTile";

const COLUMNS = 2;
const GAP = 16;
/** A shorter touch scrolls the list. */
const LIFT_AFTER_MS = 300;
const AT_REST = { x: 0, y: 0 };

interface DraggableProps {
	label: string;
	size: Size;
	isTarget: boolean;
	onPress(): void;
	/** Null when the drag is over. */
	onDrag(by: Point | null): void;
	onDrop(by: Point): void;
	children: ReactNode;
}

function Draggable({
	label,
	size,
	isTarget,
	onPress,
	onDrag,
	onDrop,
	children,
}: DraggableProps): ReactNode {
	const [isLifted, setIsLifted] = useState(false);
	const wasDragged = useRef(false);
	const offset = useSharedValue(AT_REST);
	const following = useAnimatedStyle(() => ({
		transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
	}));
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activateAfterLongPress(LIFT_AFTER_MS)
		.onBegin(() => {
			wasDragged.current = false;
		})
		.onStart(() => {
			wasDragged.current = true;
			setIsLifted(true);
		})
		.onUpdate(({ translationX: x, translationY: y }) => {
			offset.set({ x, y });
			onDrag({ x, y });
		})
		.onEnd(({ translationX: x, translationY: y }, isFinished) => {
			if (isFinished) onDrop({ x, y });
			offset.set(AT_REST);
			setIsLifted(false);
			onDrag(null);
		});
	return (
		<GestureDetector gesture={drag} touchAction="pan-y">
			<Animated.View style={[size, following, isLifted && tw`z-10 opacity-90`]}>
				{(isTarget || isLifted) && (
					<View
						style={tw`absolute -inset-1.5 rounded-xl border-[3px] border-link`}
					/>
				)}
				<Touchable
					aria-label={label}
					style={tw`flex-1`}
					onPress={() => wasDragged.current || onPress()}
				>
					{children}
				</Touchable>
			</Animated.View>
		</GestureDetector>
	);
}

interface PageGridProps {
	draft: Draft;
	onOpen(id: string): void;
	onMove(id: string, position: number): void;
	onAdd(): void;
}

export function PageGrid({
	draft: { pages, filter },
	onOpen,
	onMove,
	onAdd,
}: PageGridProps): ReactNode {
	const { t } = useTranslation();
	const forward = useIsRightToLeft() ? -1 : 1;
	const [gridWidth, setGridWidth] = useState(0);
	const [target, setTarget] = useState<number | null>(null);
	const width = Math.max(
		0,
		Math.floor((gridWidth - GAP * (COLUMNS - 1)) / COLUMNS),
	);
	const size = { width, height: Math.round(width * Math.SQRT2) };

	function positionAfter(from: number, { x, y }: Point): number {
		const column = clamp(
			(from % COLUMNS) + Math.round((forward * x) / (size.width + GAP)),
			0,
			COLUMNS - 1,
		);
		const row = Math.max(
			0,
			Math.floor(from / COLUMNS) + Math.round(y / (size.height + GAP)),
		);
		return Math.min(row * COLUMNS + column, pages.length - 1);
	}

	return (
		<View
			style={[tw`flex-row flex-wrap`, { gap: GAP, opacity: width ? 1 : 0 }]}
			onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
		>
			{pages.map((page) => (
				<Draggable
					key={page.id}
					label={t(page.doubt ? "documents.page_to_check" : "documents.page", {
						number: page.position + 1,
					})}
					size={size}
					isTarget={target === page.position}
					onPress={() => onOpen(page.id)}
					onDrag={(by) => setTarget(by && positionAfter(page.position, by))}
					onDrop={(by) => onMove(page.id, positionAfter(page.position, by))}
				>
					<PageTile page={page} filter={filter} />
				</Draggable>
			))}
			{pages.length < MAX_PAGES && (
				<Touchable
					onPress={onAdd}
					style={[
						tw`items-center justify-center gap-2 rounded-lg border-2 border-dashed border-border p-2`,
						size,
					]}
				>
					<Plus size={28} color={colors.link} />
					<Text color="link" style={tw`text-center`}>
						{t("documents.add_page")}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
