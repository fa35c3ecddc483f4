import { useNavigation } from "@react-navigation/native";
import { launchImageLibraryAsync } from "expo-image-picker";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ModeLayout } from "@/components/scan/ModeLayout";
import { ShutterRow } from "@/components/scan/ShutterRow";
import { IconButton } from "@/components/ui/IconButton";
import { tw } from "@/constants/theme";
import { CARD_UPLOAD_SIDE } from "@/contract/card";
import { captureCard } from "@/flows/contacts/capture-card";
import { useAction } from "@/hooks/useAction";
import { useAiConsent } from "@/hooks/useAiConsent";
import { useCamera } from "@/hooks/useCamera";
import { useLibrary } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";
import { openPhoto, type Photo, takePhoto } from "@/services/camera/photo";

export function CardMode(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const camera = useCamera();
	const library = useLibrary();
	const { files } = useServices();
	const askForConsent = useAiConsent();

	async function getPhoto(source: "camera" | "photo"): Promise<Photo | null> {
		if (source === "camera")
			return (
				camera.ref.current &&
				takePhoto(files, camera.ref.current, {
					side: CARD_UPLOAD_SIDE,
					silent: false,
				})
			);
		const [picked] = (await launchImageLibraryAsync()).assets ?? [];
		return picked
			? openPhoto(files, picked.uri, CARD_UPLOAD_SIDE).finally(() =>
					files.remove(picked.uri),
				)
			: null;
	}

	const capture = useAction(async (source: "camera" | "photo") => {
		const photo = await getPhoto(source);
		if (!photo) return;
		const id = await captureCard(
			library,
			photo.jpeg,
			(await askForConsent()) ? "pending" : "manual",
		);
		navigation.navigate("card_review", { id });
	});

	return (
		<>
			{/* In the middle of the preview, and so of the photo, which is the part that a contact shows. */}
			{!camera.obstacle && (
				<View
					style={[
						tw`absolute inset-0 justify-center px-6`,
						{ pointerEvents: "none" },
					]}
				>
					<View
						style={[
							tw`w-full rounded-2xl border-2 border-white`,
							{ aspectRatio: 1.65 },
						]}
					/>
				</View>
			)}
			<ModeLayout
				hint={t("cards.hint")}
				controls={
					<ShutterRow
						busy={capture.isRunning}
						onShutter={() => capture.run("camera")}
						onFromPhoto={() => capture.run("photo")}
						end={
							<IconButton
								icon={Pencil}
								variant="filled"
								label={t("contacts.add")}
								onPress={() => navigation.navigate("new_contact")}
							/>
						}
					/>
				}
			/>
		</>
	);
}
