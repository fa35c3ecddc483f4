import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import { decoderPageKey, decoderQueue } from "./decoder";

/** One point in size, since iOS suspends a web view that is not on the screen. */
const UNSEEN: ViewStyle = {
	position: "absolute",
	width: 1,
	height: 1,
	opacity: 0,
	pointerEvents: "none",
};

/** Stands once at the app's root, and holds the decoder's hidden web view. */
export function DecoderHost(): ReactNode {
	const key = useStore(decoderPageKey);
	if (key === null) return null;

	const {
		default: DecoderPage,
	}: typeof import("./page/DecoderPage") = require("./page/DecoderPage");
	const { takeJob, reportProgress, finishJob, pageDied } = decoderQueue;
	return (
		<View style={UNSEEN} aria-hidden>
			<DecoderPage
				key={key}
				takeJob={takeJob}
				reportProgress={reportProgress}
				finishJob={finishJob}
				dom={{
					onContentProcessDidTerminate: pageDied,
					onRenderProcessGone: pageDied,
				}}
			/>
		</View>
	);
}
