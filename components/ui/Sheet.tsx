import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { type ReactNode, useEffect, useId, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { tw } from "@/constants/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { UserText } from "./UserText";

export const SHEET_HOST = "sheets";

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
/** Leaves a strip of backdrop to tap. */
const GAP_ABOVE = 48;

interface SheetProps {
	open: boolean;
	/** The user swiped it away, tapped outside it or pressed Back. */
	onClose(): void;
	title: string;
	/** Leaves the title to screen readers. */
	hideTitle?: boolean;
	/** Leaves the screen behind it in its true colours. */
	undimmed?: boolean;
	/** Drawn at the app's root, a moment late: keep a text field's state in a child. */
	children: ReactNode;
}

function Backdrop({
	opacity = 0.6,
	...props
}: BottomSheetBackdropProps & { opacity?: number }): ReactNode {
	const { t } = useTranslation();
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={opacity}
			accessibilityLabel={t("common.close")}
			accessibilityHint=" "
		/>
	);
}

function ClearBackdrop(props: BottomSheetBackdropProps): ReactNode {
	// iOS sends no taps to a view that is wholly transparent.
	return <Backdrop {...props} opacity={0.02} />;
}

// The library's own background and handle carry English labels for screen readers.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
	return <View style={[style, tw`rounded-t-3xl bg-sheet`]} />;
}

function Handle(): ReactNode {
	return <View style={tw`my-2.5 h-1 w-9 self-center rounded-full bg-muted`} />;
}

const useOpenSheets = create<string[]>(() => []);

/** Screen readers must be given only one modal view at a time. */
function useIsTopSheet(open: boolean): boolean {
	const id = useId();
	useEffect(() => {
		if (!open) return;
		useOpenSheets.setState((ids) => [...ids, id], true);
		return () =>
			useOpenSheets.setState(
				(ids) => ids.filter((other) => other !== id),
				true,
			);
	}, [id, open]);
	return useOpenSheets(
		(ids) => open && (!ids.includes(id) || ids.at(-1) === id),
	);
}

function SheetPanel({
	open,
	onClose,
	title,
	hideTitle,
	undimmed,
	children,
}: SheetProps): ReactNode {
	const sheet = useRef<BottomSheet>(null);
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const isTop = useIsTopSheet(open);
	useHardwareBack(open, onClose);
	useEffect(() => {
		if (!open) sheet.current?.close();
	}, [open]);

	return (
		<View
			role="dialog"
			aria-modal={isTop}
			aria-label={title}
			aria-hidden={!isTop}
			onAccessibilityEscape={onClose}
			style={[
				StyleSheet.absoluteFill,
				{ pointerEvents: open ? "auto" : "none" },
			]}
		>
			<BottomSheet
				ref={sheet}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animationConfigs={SLIDE}
				backdropComponent={undimmed ? ClearBackdrop : Backdrop}
				backgroundComponent={Background}
				handleComponent={Handle}
				enablePanDownToClose
				enableBlurKeyboardOnGesture
				keyboardBlurBehavior="restore"
				topInset={insets.top}
				maxDynamicContentSize={height - insets.top - GAP_ABOVE}
				onClose={open ? onClose : undefined}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View style={[tw`gap-3 px-6`, { paddingBottom: insets.bottom + 16 }]}>
						{!hideTitle && (
							<UserText role="heading" variant="heading">
								{title}
							</UserText>
						)}
						{children}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

/** A bottom sheet. While it slides away it keeps showing what it last held. */
export function Sheet(props: SheetProps): ReactNode {
	const { open } = props;
	const name = useId();
	const lastOpen = useRef(props);
	const [showing, setShowing] = useState({ open, count: 0, isLeaving: false });
	if (showing.open !== open)
		setShowing({ open, count: showing.count + Number(open), isLeaving: !open });

	useEffect(() => {
		if (open) lastOpen.current = props;
	});
	useEffect(() => {
		if (showing.open || showing.isLeaving) Keyboard.dismiss();
		if (!showing.isLeaving) return;
		const timer = setTimeout(
			() => setShowing({ ...showing, isLeaving: false }),
			SLIDE.duration,
		);
		return () => clearTimeout(timer);
	}, [showing]);

	if (!open && !showing.isLeaving) return null;
	return (
		<Portal name={name} hostName={SHEET_HOST}>
			<SheetPanel
				key={`${name}${showing.count}`}
				{...(open ? props : lastOpen.current)}
				open={open}
			/>
		</Portal>
	);
}
