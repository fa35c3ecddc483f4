export const camera = {
	mode: "What to scan",
	modes: {
		code: "Code",
		card: "Card",
		document: "Document",
	},
	torch: "Torch",
	shutter: "Take photo",
	from_photo: "From photo",
	denied_title: "The camera is off",
	denied_message:
		"Quadrel needs the camera to scan. Allow it in Settings, or scan from a photo.",
	failed_title: "The camera didn’t start",
	failed_message:
		"Another app may be using it. You can still scan from a photo.",
};
